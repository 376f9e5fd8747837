// Maps OpenStreetMap tags to the kinds of the place list and the classes of the map.

import type { MapClass } from '@tuleruta/contract/basemap';
import type { Tags } from './reader';

/** The first rule that matches wins. Without `values`, any value of `key` matches. */
type TagRule<Result> = [result: Result, key: string, values?: string[]];

const ROAD_RULES: TagRule<MapClass>[] = [
  ['motorway', 'highway', ['motorway']],
  ['trunk', 'highway', ['trunk']],
  ['primary', 'highway', ['primary']],
  ['secondary', 'highway', ['secondary']],
  ['tertiary', 'highway', ['tertiary']],
  ['ramp', 'highway', ['motorway_link', 'trunk_link', 'primary_link']],
  ['minor', 'highway', ['residential', 'unclassified', 'living_street', 'road']],
];

const LINE_RULES: TagRule<MapClass>[] = [
  ...ROAD_RULES,
  ['river', 'waterway', ['river']],
  ['canal', 'waterway', ['canal']],
  ['stream', 'waterway', ['stream']],
  ['rail', 'railway', ['rail']],
  ['runway', 'aeroway', ['runway']],
];

const AREA_RULES: TagRule<MapClass>[] = [
  ['water', 'natural', ['water']],
  ['park', 'leisure', ['park', 'golf_course']],
];

const PLACE_RULES: TagRule<string>[] = [
  ['town', 'place', ['city', 'town', 'village']],
  ['neighborhood', 'place', ['suburb', 'quarter', 'neighbourhood', 'hamlet']],
  ['hospital', 'amenity', ['hospital']],
  ['clinic', 'amenity', ['clinic', 'doctors', 'dentist']],
  ['college', 'amenity', ['college', 'university']],
  ['school', 'amenity', ['school']],
  ['library', 'amenity', ['library']],
  ['transit', 'amenity', ['bus_station']],
  ['transit', 'railway', ['station']],
  ['transit', 'highway', ['bus_stop']],
  ['park_and_ride', 'park_ride', ['yes', 'bus', 'train', 'hov']],
  ['airport', 'aeroway', ['aerodrome']],
  ['mall', 'shop', ['mall']],
  ['mall', 'landuse', ['retail']],
  ['grocery', 'shop', ['supermarket']],
  ['store', 'shop'],
  ['park', 'leisure', ['park']],
  ['employer', 'building', ['warehouse', 'industrial']],
  ['employer', 'landuse', ['industrial']],
  ['employer', 'man_made', ['works']],
  ['employer', 'office'],
  ['housing', 'building', ['apartments', 'dormitory']],
  ['housing', 'landuse', ['residential']],
  ['other', 'amenity'],
  ['other', 'leisure'],
  ['other', 'tourism'],
];

const ALIAS_KEYS = [
  'alt_name',
  'old_name',
  'short_name',
  'official_name',
  'loc_name',
  'name:es',
  'ref',
];

function applyRules<Result>(rules: TagRule<Result>[], tags: Tags): Result | undefined {
  return rules.find(([, key, values]) => {
    const value = tags[key];
    return value && (values?.includes(value) ?? true);
  })?.[0];
}

export const getLineClass = (tags: Tags): MapClass | undefined => applyRules(LINE_RULES, tags);
export const getAreaClass = (tags: Tags): MapClass | undefined => applyRules(AREA_RULES, tags);
export const getPlaceKind = (tags: Tags): string | undefined => applyRules(PLACE_RULES, tags);

/** Undefined for freeways and their ramps, where nobody can be picked up. */
export function getStreetClass(tags: Tags): MapClass | undefined {
  // The named lanes of mobile-home parks and gated estates are mapped as service roads.
  const roadClass = tags.highway === 'service' ? 'minor' : applyRules(ROAD_RULES, tags);
  return roadClass === 'motorway' || roadClass === 'ramp' ? undefined : roadClass;
}

/** Rural state highways often have a number and no name. */
export function getStreetName(tags: Tags): string | undefined {
  const routeNumber = /^CA (\d+)/.exec(tags.ref ?? '')?.[1];
  return tags.name || (routeNumber && `State Route ${routeNumber}`);
}

export const getAliases = (tags: Tags): string[] =>
  ALIAS_KEYS.flatMap((key) => tags[key]?.split(';') ?? []);

/** "12;14" gives both numbers, and "12B" gives 12. */
export const getHouseNumbers = (tags: Tags): number[] =>
  (tags['addr:housenumber']?.match(/(?<=^|[;,] ?)\d{1,6}/g) ?? []).map(Number);

export const isCityLimit = (tags: Tags): boolean =>
  tags.boundary === 'administrative' && tags.admin_level === '8';

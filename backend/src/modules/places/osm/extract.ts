// Keeps what the place list and the map need from a stream of OpenStreetMap features.

import type { Point } from '@tuleruta/contract/geo';
import type { BBox, MultiPolygon } from 'geojson';
import type { MapFeature } from '../basemap/repository';
import type { OsmFeature, Tags } from './reader';
import {
  getAliases,
  getAreaClass,
  getHouseNumbers,
  getLineClass,
  getPlaceKind,
  getStreetClass,
  getStreetName,
  isCityLimit,
} from './tags';

export interface Way {
  name: string;
  class: string;
  aliases: string[];
  points: Point[];
}

function getBoundingBox(points: Point[]): BBox {
  return points.reduce<BBox>(
    ([west, south, east, north], { lat, lng }) => [
      Math.min(west, lng),
      Math.min(south, lat),
      Math.max(east, lng),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}

export class OsmExtract {
  readonly ways: Way[] = [];
  readonly addresses: (Point & { street: string; number: number })[] = [];
  readonly places: (Point & { name: string; kind: string; address: string; aliases: string[] })[] =
    [];
  readonly cityLimits: { name: string; polygon: MultiPolygon }[] = [];
  readonly mapFeatures: MapFeature[] = [];

  /** osmium writes a closed way twice, as a line and as an area, so each tag is read from one. */
  addFeature({ tags, geometry, paths }: OsmFeature): void {
    if (geometry.type === 'LineString') {
      this.addLine(tags, paths.flat());
      return;
    }
    const bbox = getBoundingBox(paths.flat());
    const [west, south, east, north] = bbox;
    this.addSite(tags, { lat: (south + north) / 2, lng: (west + east) / 2 });
    if (geometry.type !== 'MultiPolygon') return;
    const areaClass = getAreaClass(tags);
    if (areaClass) this.mapFeatures.push({ class: areaClass, paths });
    if (tags.name && isCityLimit(tags))
      this.cityLimits.push({ name: tags.name, polygon: { ...geometry, bbox } });
  }

  private addLine(tags: Tags, points: Point[]): void {
    const lineClass = getLineClass(tags);
    if (lineClass)
      this.mapFeatures.push({ class: lineClass, name: tags.name, ref: tags.ref, paths: [points] });
    const name = getStreetName(tags);
    const streetClass = getStreetClass(tags);
    if (name && streetClass)
      this.ways.push({ name, class: streetClass, aliases: getAliases(tags), points });
  }

  private addSite(tags: Tags, position: Point): void {
    const street = tags['addr:street'];
    const numbers = getHouseNumbers(tags);
    if (street) this.addresses.push(...numbers.map((number) => ({ ...position, street, number })));
    const kind = getPlaceKind(tags);
    if (!tags.name || !kind) return;
    const address = street ? `${numbers[0] ?? ''} ${street}`.trim() : '';
    this.places.push({ ...position, name: tags.name, kind, address, aliases: getAliases(tags) });
  }
}

// Turns an extract into the rows of a place list.

import { haversineKm, type Point } from '@tuleruta/contract/geo';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { measurePathKm, roundCoordinate } from '../coordinates';
import type { IntersectionRow, PlaceList, PlaceRow, StreetRow } from '../list/schemas';
import { SpatialIndex } from '../spatial-index';
import { getRoadName } from '../streets';
import { toTerms } from '../text/tokenizer';
import type { OsmExtract, Way } from './extract';

export type ImportedList = Omit<PlaceList, 'outsideTowns'>;

type NamedPoint = Point & { name: string };
type Locate = (point: Point) => Point & { city: string };

const NEAR_STREET_RADIUS_KM = 0.5;

/**
 * A point's town is the city whose limits contain it. Elsewhere it is that of the nearest bundled
 * town or neighbourhood, so that Stockton's unincorporated pockets read "Stockton".
 */
function createLocator(extract: OsmExtract, bundledPlaces: PlaceRow[]): Locate {
  const districts = bundledPlaces.filter(({ kind }) => kind === 'town' || kind === 'neighborhood');
  const findNearestDistrict = (point: Point): PlaceRow =>
    districts.reduce((a, b) => (haversineKm(point, b) < haversineKm(point, a) ? b : a));
  return ({ lat, lng }) => {
    const cityLimit = extract.cityLimits.find(({ polygon }) =>
      booleanPointInPolygon([lng, lat], polygon),
    );
    const city = cityLimit?.name ?? findNearestDistrict({ lat, lng }).city;
    return { lat: roundCoordinate(lat), lng: roundCoordinate(lng), city };
  };
}

/** One row for each name and town, placed on its longest way. */
function buildStreets(ways: Way[], locate: Locate): StreetRow[] {
  const rowsByKey = new Map<string, StreetRow>();
  const longestFirst = ways
    .map((way) => ({ ...way, lengthKm: measurePathKm(way.points) }))
    .sort((a, b) => b.lengthKm - a.lengthKm);
  for (const { points, lengthKm, ...way } of longestFirst) {
    const middle = points[Math.floor(points.length / 2)];
    if (!middle) continue;
    const location = locate(middle);
    const key = `${way.name},${location.city}`;
    const row = rowsByKey.get(key) ?? { ...way, ...location };
    rowsByKey.set(key, { ...row, aliases: [...new Set([...row.aliases, ...way.aliases])] });
  }
  return [...rowsByKey.values()];
}

/** Roads meet where they share a node, so a bridge over a road makes no corner. */
function buildIntersections(ways: Way[], locate: Locate): IntersectionRow[] {
  const rows: IntersectionRow[] = [];
  const roadsByNode = new Map<string, { name: string; roadName: string }[]>();
  for (const { name, points } of ways) {
    const road = { name, roadName: getRoadName(toTerms(name)) };
    for (const point of points) {
      const nodeKey = `${point.lat},${point.lng}`;
      const others = roadsByNode.get(nodeKey) ?? [];
      if (others.some(({ roadName }) => roadName === road.roadName)) continue;
      rows.push(
        ...others.map((other) => ({ street1: other.name, street2: name, ...locate(point) })),
      );
      roadsByNode.set(nodeKey, [...others, road]);
    }
  }
  return rows;
}

export function buildPlaceList(extract: OsmExtract, bundledPlaces: PlaceRow[]): ImportedList {
  const locate = createLocator(extract, bundledPlaces);
  const streetIndex = new SpatialIndex<NamedPoint>();
  streetIndex.load(
    extract.ways.flatMap(({ name, points }) => points.map((point) => ({ ...point, name }))),
  );
  return {
    streets: buildStreets(extract.ways, locate),
    intersections: buildIntersections(extract.ways, locate),
    addresses: extract.addresses.map((address) => ({
      ...address,
      ...locate(address),
      direction: '',
    })),
    places: extract.places.map((place) => {
      const [nearest] = streetIndex.iterateNearest(place, NEAR_STREET_RADIUS_KM);
      return { ...place, ...locate(place), near_street: nearest?.name ?? '', approximate: false };
    }),
  };
}

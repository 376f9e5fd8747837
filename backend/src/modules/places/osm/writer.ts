import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Point } from '@tuleruta/contract/geo';
import { stringify } from 'csv-stringify/sync';
import simplify from 'simplify-js';
import { BASEMAP_FILES, type MapFeature } from '../basemap/repository';
import { roundCoordinate } from '../coordinates';
import { addressRow, intersectionRow, LIST_FILES, placeRow, streetRow } from '../list/schemas';
import type { ImportedList } from './list-builder';

/** About five metres. */
const SIMPLIFY_TOLERANCE_DEGREES = 0.00005;
const ATTRIBUTION = '© OpenStreetMap contributors (ODbL 1.0)';
const TABLES = [
  ['streets', streetRow],
  ['intersections', intersectionRow],
  ['addresses', addressRow],
  ['places', placeRow],
] as const;

export async function writePlaceList(directory: string, list: ImportedList): Promise<void> {
  for (const [table, schema] of TABLES) {
    const csv = stringify(list[table], {
      // Excel reads a CSV file as UTF-8 only when it has a byte order mark.
      bom: true,
      header: true,
      columns: Object.keys(schema.shape),
      cast: { object: (aliases) => Object.values(aliases).join('|') },
    });
    await writeFile(path.join(directory, LIST_FILES[table]), csv);
  }
}

const toSimplifiedLine = (points: Point[]): number[][] =>
  simplify(
    points.map(({ lat, lng }) => ({ x: lng, y: lat })),
    SIMPLIFY_TOLERANCE_DEGREES,
  ).map(({ x, y }) => [roundCoordinate(x), roundCoordinate(y)]);

/** An area is written as its outlines; its class tells the map to fill it. */
function toGeoJson(mapFeatures: MapFeature[]): string {
  const features = mapFeatures.map(({ paths, ...properties }) => ({
    type: 'Feature',
    properties,
    geometry: { type: 'MultiLineString', coordinates: paths.map(toSimplifiedLine) },
  }));
  return JSON.stringify({ type: 'FeatureCollection', attribution: ATTRIBUTION, features });
}

export async function writeBasemaps(directory: string, features: MapFeature[]): Promise<void> {
  const mainFeatures = features.filter((feature) => feature.class !== 'minor');
  const minorFeatures = features.filter((feature) => feature.class === 'minor');
  await writeFile(path.join(directory, BASEMAP_FILES.main), toGeoJson(mainFeatures));
  await writeFile(path.join(directory, BASEMAP_FILES.minor), toGeoJson(minorFeatures));
}

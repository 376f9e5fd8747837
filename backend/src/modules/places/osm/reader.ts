// Streams the GeoJSON that `osmium export` writes, which can be larger than memory.

import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import { CITY_CENTER, haversineKm, SERVICE_RADIUS_KM, type Point } from '@tuleruta/contract/geo';
import Pick from 'stream-json/filters/Pick.js';
import Parser from 'stream-json/Parser.js';
import StreamArray from 'stream-json/streamers/StreamArray.js';
import * as z from 'zod';
import { geometrySchema, toPaths, type Geometry } from '../coordinates';

export type Tags = Record<string, string | undefined>;

export interface OsmFeature {
  tags: Tags;
  geometry: Geometry;
  paths: Point[][];
}

/** The margin lets an address just beyond the service area be reported as outside, not unknown. */
export const IMPORT_RADIUS_KM = SERVICE_RADIUS_KM + 2;

// Anyone can edit a tag, and a spreadsheet would run a value that starts like a formula.
const tagValue = z.unknown().transform((value) =>
  String(value ?? '')
    .replace(/[\s\p{Cc}\uFFFD]+/gu, ' ')
    .replace(/^[ =+@-]+/, '')
    .trimEnd(),
);
const featureSchema = z.object({
  properties: z.record(z.string(), tagValue),
  geometry: geometrySchema,
});

const isInImportArea = (point: Point): boolean =>
  haversineKm(CITY_CENTER, point) <= IMPORT_RADIUS_KM;

/** Calls `onFeature` for each feature within IMPORT_RADIUS_KM, and `onProgress` with 0 to 1. */
export async function readOsmFeatures(
  file: string,
  onFeature: (feature: OsmFeature) => void,
  onProgress: (fraction: number) => void,
): Promise<void> {
  try {
    const { size } = await stat(file);
    const input = createReadStream(file);
    // A failure in any stage destroys the last one, so it is thrown by the loop.
    const entries: AsyncIterable<{ key: number; value: unknown }> = pipeline(
      input,
      new Parser({ streamValues: false }),
      new Pick({ filter: 'features' }),
      new StreamArray(),
      () => undefined,
    );
    for await (const { key, value } of entries) {
      const feature = featureSchema.safeParse(value).data;
      if (!feature) throw new Error(`feature ${key + 1} has invalid properties or geometry`);
      const paths = toPaths(feature.geometry);
      if (paths.some((points) => points.some(isInImportArea))) {
        onFeature({ tags: feature.properties, geometry: feature.geometry, paths });
      }
      onProgress(input.bytesRead / size);
    }
  } catch (error) {
    throw new Error(
      `Cannot read ${file} as the output of "osmium export -f geojson" (${String(error)}).`,
    );
  }
}

import { readFile } from 'node:fs/promises';
import type { Point } from '@tuleruta/contract/geo';
import * as z from 'zod';
import { geometrySchema, toPaths } from '../coordinates';

export const BASEMAP_FILES = { main: 'basemap.geojson', minor: 'basemap-minor-roads.geojson' };

export interface MapFeature {
  class: string;
  name?: string | null;
  /** Highway numbers, as in "CA 99;CA 4". */
  ref?: string | null;
  paths: Point[][];
}

const featureCollection = z.object({
  features: z.array(
    z.object({
      properties: z.object({
        class: z.string(),
        name: z.string().nullish(),
        ref: z.string().nullish(),
      }),
      geometry: geometrySchema,
    }),
  ),
});

export async function readMapFeatures(file: string): Promise<MapFeature[]> {
  try {
    const { features } = featureCollection.parse(JSON.parse(await readFile(file, 'utf8')));
    return features.map(({ properties, geometry }) => ({
      ...properties,
      paths: toPaths(geometry),
    }));
  } catch (error) {
    const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
    const cause = issue ? `${issue.path.join('.')}: ${issue.message}` : String(error);
    throw new Error(`${file} is not a valid basemap (${cause}).`);
  }
}

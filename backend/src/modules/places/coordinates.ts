import { haversineKm, type Point } from '@tuleruta/contract/geo';
import * as z from 'zod';

/** Five decimals are about one metre. */
export const roundCoordinate = (degrees: number): number => Math.round(degrees * 1e5) / 1e5;

const position = z.tuple([z.number(), z.number()], z.number());
const line = z.array(position);
const lines = z.array(line);

export const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: position }),
  z.object({ type: z.literal('LineString'), coordinates: line }),
  z.object({ type: z.literal(['MultiLineString', 'Polygon']), coordinates: lines }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(lines) }),
]);

export type Geometry = z.infer<typeof geometrySchema>;

function listLines(geometry: Geometry): z.infer<typeof lines> {
  if (geometry.type === 'Point') return [[geometry.coordinates]];
  if (geometry.type === 'LineString') return [geometry.coordinates];
  return geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : geometry.coordinates;
}

/** The lines or rings of a GeoJSON geometry. A point is a path of one. */
export const toPaths = (geometry: Geometry): Point[][] =>
  listLines(geometry).map((positions) => positions.map(([lng, lat]) => ({ lat, lng })));

export const measurePathKm = (path: Point[]): number =>
  path.reduce((total, point, index) => total + haversineKm(path[index - 1] ?? point, point), 0);

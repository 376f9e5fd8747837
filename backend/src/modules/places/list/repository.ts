import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type * as z from 'zod';
import { readCsv } from './csv';
import {
  addressRow,
  intersectionRow,
  LIST_FILES,
  outsideTownRow,
  placeRow,
  streetRow,
  type PlaceList,
} from './schemas';

/** Every file is optional, so that an operator can add only a places.csv. */
export async function readPlaceList(directory: string): Promise<PlaceList> {
  const fileNames = await readdir(directory).catch((error: Error) => {
    throw new Error(`PLACES_DIR is not a readable directory (${error.message}).`);
  });
  const expectedNames = Object.values(LIST_FILES);
  if (!expectedNames.some((name) => fileNames.includes(name))) {
    throw new Error(`PLACES_DIR ${directory} contains none of ${expectedNames.join(', ')}.`);
  }

  const readRows = async <Schema extends z.ZodObject>(
    name: string,
    schema: Schema,
  ): Promise<z.infer<Schema>[]> =>
    fileNames.includes(name) ? readCsv(path.join(directory, name), schema) : [];

  return {
    streets: await readRows(LIST_FILES.streets, streetRow),
    addresses: await readRows(LIST_FILES.addresses, addressRow),
    intersections: await readRows(LIST_FILES.intersections, intersectionRow),
    places: await readRows(LIST_FILES.places, placeRow),
    outsideTowns: await readRows(LIST_FILES.outsideTowns, outsideTownRow),
  };
}

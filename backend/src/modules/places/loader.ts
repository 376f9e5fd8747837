import { resolveBackendPath } from '../../infrastructure/paths';
import { loadBasemaps, type Basemaps } from './basemap/service';
import { buildGazetteer, type Gazetteer } from './gazetteer';
import { readPlaceList } from './list/repository';

export const BUNDLED_DIRECTORY = resolveBackendPath('data');

/** Loads the bundled data and, on top of it, the data in `placesDirectory`. */
export async function loadPlaces(
  placesDirectory?: string,
): Promise<{ gazetteer: Gazetteer; basemaps: Basemaps }> {
  const directories = placesDirectory ? [BUNDLED_DIRECTORY, placesDirectory] : [BUNDLED_DIRECTORY];
  const lists = await Promise.all(directories.map(readPlaceList));
  return {
    gazetteer: buildGazetteer(lists),
    basemaps: await loadBasemaps(
      directories,
      lists.flatMap(({ places }) => places),
    ),
  };
}

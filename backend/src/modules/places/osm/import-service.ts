import { mkdir, readdir } from 'node:fs/promises';
import { readPlaceList } from '../list/repository';
import { BUNDLED_DIRECTORY } from '../loader';
import { OsmExtract } from './extract';
import { buildPlaceList } from './list-builder';
import { IMPORT_RADIUS_KM, readOsmFeatures } from './reader';
import { writeBasemaps, writePlaceList } from './writer';

const PROGRESS_STEP_PERCENT = 5;

/** Builds the files of a PLACES_DIR in `outputDirectory`, which must be new or empty. */
export async function importOsm(
  inputFile: string,
  outputDirectory: string,
  log: (message: string) => void,
): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  if ((await readdir(outputDirectory)).length > 0) {
    throw new Error(
      `${outputDirectory} is not empty. Name a new directory, so that no edited list is overwritten.`,
    );
  }

  let loggedPercent = 0;
  function logProgress(fraction: number): void {
    const percent = Math.floor((fraction * 100) / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT;
    if (percent > loggedPercent) log(`Reading the extract: ${percent}%`);
    loggedPercent = percent;
  }

  const extract = new OsmExtract();
  await readOsmFeatures(inputFile, (feature) => extract.addFeature(feature), logProgress);
  if (extract.ways.length === 0) {
    throw new Error(`${inputFile} has no named street within ${IMPORT_RADIUS_KM} km of Stockton.`);
  }

  log('Finding intersections and towns');
  const list = buildPlaceList(extract, (await readPlaceList(BUNDLED_DIRECTORY)).places);
  await writePlaceList(outputDirectory, list);
  await writeBasemaps(outputDirectory, extract.mapFeatures);
  const counts = Object.entries(list).map(([table, rows]) => `${rows.length} ${table}`);
  log(`Wrote ${counts.join(', ')} and the map`);
}

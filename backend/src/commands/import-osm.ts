// Builds a PLACES_DIR from an OpenStreetMap extract.

import path from 'node:path';
import { runProgram } from '../infrastructure/program';
import { importOsm } from '../modules/places/osm/import-service';

await runProgram(async () => {
  const [inputFile, outputDirectory] = process.argv.slice(2);
  if (!inputFile || !outputDirectory) {
    throw new Error('Usage: npm run import-osm -- EXTRACT.geojson OUTPUT_DIRECTORY');
  }
  await importOsm(inputFile, outputDirectory, console.log);
  console.log(`Set PLACES_DIR=${path.resolve(outputDirectory)} and restart the server.`);
});

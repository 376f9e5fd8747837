import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  AREA_CLASSES,
  LINE_CLASSES,
  MINOR_DETAIL_ZOOM,
  type Basemap,
  type LatLng,
  type MapLabel,
} from '@tuleruta/contract/basemap';
import type { PlaceRow } from '../list/schemas';
import { labelLandmarks, labelLines, labelTowns } from './labels';
import { BASEMAP_FILES, readMapFeatures, type MapFeature } from './repository';

/** A `Basemap`, serialized once because it never changes while the server runs. */
interface BasemapResponse {
  body: Buffer;
  etag: string;
}

export type Basemaps = Record<keyof typeof BASEMAP_FILES, BasemapResponse>;

function serializeBasemap(features: MapFeature[], labels: MapLabel[]): BasemapResponse {
  const layers = [...AREA_CLASSES, ...LINE_CLASSES].map((mapClass) => ({
    class: mapClass,
    paths: features
      .filter((feature) => feature.class === mapClass)
      .flatMap(({ paths }) =>
        paths.map((points) => points.map(({ lat, lng }): LatLng => [lat, lng])),
      ),
  }));
  const basemap: Basemap = { layers: layers.filter(({ paths }) => paths.length > 0), labels };
  const body = Buffer.from(JSON.stringify(basemap));
  return { body, etag: `W/"${createHash('sha256').update(body).digest('base64url')}"` };
}

/** Each file comes from the last of `directories` that has it. */
export async function loadBasemaps(directories: string[], places: PlaceRow[]): Promise<Basemaps> {
  async function readFeatures(fileName: string): Promise<MapFeature[]> {
    const file = directories
      .map((directory) => path.join(directory, fileName))
      .findLast(existsSync);
    return file ? readMapFeatures(file) : [];
  }
  const mainFeatures = await readFeatures(BASEMAP_FILES.main);
  const labels = [...labelTowns(places), ...labelLandmarks(places), ...labelLines(mainFeatures)];
  return {
    main: serializeBasemap(
      mainFeatures,
      labels.filter(({ minZoom }) => minZoom < MINOR_DETAIL_ZOOM),
    ),
    minor: serializeBasemap(
      await readFeatures(BASEMAP_FILES.minor),
      labels.filter(({ minZoom }) => minZoom >= MINOR_DETAIL_ZOOM),
    ),
  };
}

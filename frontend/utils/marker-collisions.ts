// Keeps a crowded map readable at any zoom, on both map libraries.

import { toRadians } from '@tuleruta/contract/geo';
import type { MapMarker } from './map-overlays';

type ResultMarker = Extract<MapMarker, { nextResultId: string }>;

export const RESULT_MARKER_DIAMETERS = { selectedResult: 30, result: 22, resultDot: 10 };

function isOverlapping(a: ResultMarker, b: ResultMarker, pixelsPerDegreeLng: number): boolean {
  const lngSpan = a.point.lng - b.point.lng;
  // The Mercator projection draws a degree of latitude longer than one of longitude.
  const latSpan = (a.point.lat - b.point.lat) / Math.cos(toRadians(a.point.lat));
  const distance = Math.hypot(lngSpan, latSpan) * pixelsPerDegreeLng;
  return distance < (RESULT_MARKER_DIAMETERS[a.kind] + RESULT_MARKER_DIAMETERS[b.kind]) / 2;
}

/**
 * Replaces each result that would overlap one in front of it with a dot behind the other results.
 * `markers` and the returned list both run from back to front.
 */
export function collapseOverlappingResults(
  markers: MapMarker[],
  pixelsPerDegreeLng: number,
): MapMarker[] {
  const endMarkers = markers.filter((marker) => !('nextResultId' in marker));
  const resultsFromFront = markers.filter((marker) => 'nextResultId' in marker).reverse();
  const fullMarkers: ResultMarker[] = [];
  const dots: ResultMarker[] = [];
  for (const marker of resultsFromFront) {
    if (fullMarkers.some((other) => isOverlapping(marker, other, pixelsPerDegreeLng))) {
      // The new key makes Android redraw the marker's bitmap.
      dots.unshift({ ...marker, key: `${marker.key}:dot`, kind: 'resultDot' });
    } else {
      fullMarkers.unshift(marker);
    }
  }
  return [...endMarkers, ...dots, ...fullMarkers];
}

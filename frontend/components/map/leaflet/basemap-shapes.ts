// Draws the basemap's areas and lines: one merged Leaflet path for each class.

import {
  AREA_CLASSES,
  LINE_CLASSES,
  MINOR_DETAIL_ZOOM,
  type Basemap,
  type LatLng,
  type MapClass,
} from '@tuleruta/contract/basemap';
import { canvas, polygon, polyline, type Map as LeafletMap, type Path } from 'leaflet';
import type { MapColors } from '@/constants/map-colors';
import { SHAPE_PANE } from './create-map';

interface LineStyle {
  color: keyof MapColors;
  casing?: keyof MapColors;
  /** In pixels at `REFERENCE_ZOOM`. */
  width: number;
  minZoom: number;
}

interface Line {
  path: Path;
  style: LineStyle;
  extraWidth: number;
}

const REFERENCE_ZOOM = 13;
const WIDTH_GROWTH_PER_ZOOM = 1.45;
const CASING_WIDTH = 1.4;
/** As a fraction of the viewport: how far a drag can go before it shows undrawn land. */
const DRAG_MARGIN = 0.5;

const LINE_STYLES: Record<(typeof LINE_CLASSES)[number], LineStyle> = {
  canal: { color: 'water', width: 2, minZoom: 11 },
  river: { color: 'water', width: 6, minZoom: 0 },
  stream: { color: 'water', width: 1.5, minZoom: 12 },
  runway: { color: 'rail', width: 5, minZoom: 10 },
  rail: { color: 'rail', width: 1, minZoom: 12 },
  minor: { color: 'minorRoad', width: 1.5, minZoom: MINOR_DETAIL_ZOOM },
  tertiary: { color: 'road', casing: 'roadCasing', width: 2.2, minZoom: 11.5 },
  secondary: { color: 'road', casing: 'roadCasing', width: 3.2, minZoom: 9.5 },
  ramp: { color: 'highway', casing: 'highwayCasing', width: 1.5, minZoom: 12.5 },
  primary: { color: 'road', casing: 'roadCasing', width: 4, minZoom: 0 },
  trunk: { color: 'highway', casing: 'highwayCasing', width: 3.5, minZoom: 0 },
  motorway: { color: 'highway', casing: 'highwayCasing', width: 5, minZoom: 0 },
};

/** Returns a function that removes what was drawn. */
export function drawBasemapShapes(
  map: LeafletMap,
  layers: Basemap['layers'],
  colors: MapColors,
): () => void {
  const renderer = canvas({ pane: SHAPE_PANE, padding: DRAG_MARGIN });
  const options = { renderer, interactive: false };
  const getPaths = (mapClass: MapClass): LatLng[][] =>
    layers.filter((layer) => layer.class === mapClass).flatMap((layer) => layer.paths);

  function createLines(part: 'casing' | 'color', extraWidth: number): Line[] {
    return LINE_CLASSES.flatMap((lineClass) => {
      const style = LINE_STYLES[lineClass];
      const colorName = style[part];
      if (!colorName) return [];
      return {
        path: polyline(getPaths(lineClass), { ...options, color: colors[colorName] }),
        style,
        extraWidth,
      };
    });
  }

  const areas = AREA_CLASSES.map((areaClass) =>
    polygon(
      getPaths(areaClass).map((ring) => [ring]),
      { ...options, stroke: false, fillColor: colors[areaClass], fillOpacity: 1 },
    ),
  );
  // Every casing lies under every road, so that junctions are open.
  const lines = [...createLines('casing', CASING_WIDTH), ...createLines('color', 0)];
  const paths = [...areas, ...lines.map(({ path }) => path)];

  function updateWidths(): void {
    const zoom = map.getZoom();
    const scale = WIDTH_GROWTH_PER_ZOOM ** (zoom - REFERENCE_ZOOM);
    for (const { path, style, extraWidth } of lines) {
      path.setStyle({ stroke: zoom >= style.minZoom, weight: style.width * scale + extraWidth });
    }
  }

  updateWidths();
  for (const path of paths) path.addTo(map);
  map.on('zoomend', updateWidths);
  return () => {
    map.off('zoomend', updateWidths);
    for (const path of paths) path.remove();
    renderer.remove();
  };
}

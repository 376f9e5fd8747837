// The drawing of the region that the backend serves and the browser's map paints.

export type LatLng = [lat: number, lng: number];

export const AREA_CLASSES = ['park', 'water'] as const;

/** In drawing order, over the areas. */
export const LINE_CLASSES = [
  'canal',
  'river',
  'stream',
  'runway',
  'rail',
  'minor',
  'tertiary',
  'secondary',
  'ramp',
  'primary',
  'trunk',
  'motorway',
] as const;

export type MapClass = (typeof AREA_CLASSES)[number] | (typeof LINE_CLASSES)[number];

/** The zoom level from which the map also shows what `detail=minor` serves. */
export const MINOR_DETAIL_ZOOM = 13;

export interface MapLabel {
  text: string;
  at: LatLng;
  kind: 'town' | 'highway' | 'street' | 'water' | 'landmark';
  /** Degrees clockwise from horizontal on the screen, between -90 and 90. */
  angle: number;
  /** The first Leaflet zoom level at which it shows. */
  minZoom: number;
}

export interface Basemap {
  layers: { class: MapClass; paths: LatLng[][] }[];
  /** Most important first, so that the later of two that overlap is dropped. */
  labels: MapLabel[];
}

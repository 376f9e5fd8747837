// Chooses where the names of towns, highways, streets and waterways are written on the map.

import type { MapLabel } from '@tuleruta/contract/basemap';
import { haversineKm, toRadians, type Point } from '@tuleruta/contract/geo';
import { measurePathKm, roundCoordinate } from '../coordinates';
import type { PlaceRow } from '../list/schemas';
import { SpatialIndex } from '../spatial-index';
import type { MapFeature } from './repository';

interface LabelRule extends Pick<MapLabel, 'kind' | 'minZoom'> {
  classes: string[];
  /** The distance at which one text repeats. */
  spacingKm: number;
}

type Anchor = Point & { angle: number };

const STREET_CLASSES = ['trunk', 'primary', 'secondary', 'tertiary'];

/** Most important first. */
const LABEL_RULES: LabelRule[] = [
  { kind: 'highway', classes: ['motorway'], minZoom: 9, spacingKm: 12 },
  { kind: 'highway', classes: ['trunk', 'primary'], minZoom: 11, spacingKm: 12 },
  { kind: 'street', classes: ['trunk', 'primary', 'secondary'], minZoom: 11.5, spacingKm: 4 },
  { kind: 'water', classes: ['river', 'canal'], minZoom: 12, spacingKm: 8 },
  { kind: 'street', classes: STREET_CLASSES, minZoom: 13, spacingKm: 2.5 },
  { kind: 'street', classes: STREET_CLASSES, minZoom: 14.5, spacingKm: 0.8 },
];
const TOWN_MIN_ZOOM = 7;
const LANDMARK_MIN_ZOOM = 13.5;
const LANDMARK_KINDS = [
  'airport',
  'college',
  'hospital',
  'mall',
  'transit',
  'school',
  'park',
  'employer',
];
const MIN_PATH_KM = 0.3;

const getLabelText = ({ name, ref }: MapFeature, kind: MapLabel['kind']): string | undefined =>
  kind === 'highway'
    ? ref?.split(';')[0]?.replace(/^I /, 'I-').replace(/^CA /, '')
    : (name ?? undefined);

function getScreenAngle(from: Point, to: Point): number {
  const right = (to.lng - from.lng) * Math.cos(toRadians(from.lat));
  const down = from.lat - to.lat;
  return Math.round(Math.atan(down / right) / toRadians(1));
}

/** Evenly spaced points along `path`, about `spacingKm` apart. */
function listAnchors(path: Point[], spacingKm: number): Anchor[] {
  const lengthKm = measurePathKm(path);
  if (lengthKm < MIN_PATH_KM) return [];
  const stepKm = lengthKm / Math.ceil(lengthKm / spacingKm);
  const anchors: Anchor[] = [];
  let offsetKm = stepKm / 2;
  path.forEach((to, index) => {
    const from = path[index - 1] ?? to;
    const segmentKm = haversineKm(from, to);
    for (; offsetKm < segmentKm; offsetKm += stepKm) {
      const fraction = offsetKm / segmentKm;
      anchors.push({
        lat: roundCoordinate(from.lat + (to.lat - from.lat) * fraction),
        lng: roundCoordinate(from.lng + (to.lng - from.lng) * fraction),
        angle: getScreenAngle(from, to),
      });
    }
    offsetKm -= segmentKm;
  });
  return anchors;
}

export function labelLines(features: MapFeature[]): MapLabel[] {
  const labels: MapLabel[] = [];
  const written = new SpatialIndex<Point & { text: string }>();
  for (const { kind, classes, minZoom, spacingKm } of LABEL_RULES) {
    for (const feature of features) {
      const text = getLabelText(feature, kind);
      if (!text || !classes.includes(feature.class)) continue;
      for (const anchor of feature.paths.flatMap((path) => listAnchors(path, spacingKm))) {
        // Divided roads and roads in many pieces would otherwise repeat their name.
        if (written.findWithin(anchor, spacingKm / 2).some((other) => other.text === text))
          continue;
        written.insert({ ...anchor, text });
        const angle = kind === 'highway' ? 0 : anchor.angle;
        labels.push({ text, at: [anchor.lat, anchor.lng], kind, angle, minZoom });
      }
    }
  }
  return labels;
}

export const labelTowns = (places: PlaceRow[]): MapLabel[] =>
  places
    .filter(({ kind }) => kind === 'town')
    .filter((town, index, towns) => towns.findIndex(({ name }) => name === town.name) === index)
    .map(({ name, lat, lng }) => ({
      text: name,
      at: [lat, lng],
      kind: 'town',
      angle: 0,
      minZoom: TOWN_MIN_ZOOM,
    }));

export const labelLandmarks = (places: PlaceRow[]): MapLabel[] =>
  places
    .filter(({ kind, approximate }) => LANDMARK_KINDS.includes(kind) && !approximate)
    .map(({ name, lat, lng }) => ({
      text: name,
      at: [lat, lng],
      kind: 'landmark',
      angle: 0,
      minZoom: LANDMARK_MIN_ZOOM,
    }));

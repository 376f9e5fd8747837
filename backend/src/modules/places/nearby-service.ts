// Public stand-ins for a private point, such as a home, that must not become the end of a route.

import {
  CITY_CENTER,
  haversineKm,
  isInServiceArea,
  KM_PER_DEGREE_LAT,
  MATCH_RADIUS_KM,
  SERVICE_RADIUS_KM,
  toRadians,
  type Point,
} from '@tuleruta/contract/geo';
import type { Place } from '@tuleruta/contract/schemas/places';
import { refuse } from '../../infrastructure/refusal';
import { roundCoordinate } from './coordinates';
import type { Gazetteer } from './gazetteer';

const MAX_SPOTS = 5;
const MIN_DISTANCE_KM = 0.2;
/** Keeps one junction or shopping centre from filling the list. */
const MIN_SPACING_KM = 0.1;
const CELL_SIZE_KM = 0.5;
const CELL_HEIGHT = CELL_SIZE_KM / KM_PER_DEGREE_LAT;
const CELL_WIDTH = CELL_HEIGHT / Math.cos(toRadians(CITY_CENTER.lat));

const snapToCellCenter = (degrees: number, cellSize: number): number =>
  roundCoordinate((Math.floor(degrees / cellSize) + 0.5) * cellSize);

/** Its position and label depend only on the cell, so neither reveals `point`. */
function getGridCell(gazetteer: Gazetteer, point: Point): Place {
  const center = {
    lat: snapToCellCenter(point.lat, CELL_HEIGHT),
    lng: snapToCellCenter(point.lng, CELL_WIDTH),
  };
  if (!isInServiceArea(center)) {
    // A route can't end outside the area, so a cell on its edge gives way to the next one inward.
    return getGridCell(gazetteer, {
      lat: center.lat + Math.sign(CITY_CENTER.lat - center.lat) * CELL_HEIGHT,
      lng: center.lng + Math.sign(CITY_CENTER.lng - center.lng) * CELL_WIDTH,
    });
  }
  const [nearest] = gazetteer.publicSpots.iterateNearest(center, SERVICE_RADIUS_KM);
  // The label is stored once and read in both languages, so "near" is a symbol.
  const label = `~ ${nearest?.label ?? `${center.lat}, ${center.lng}`}`;
  return { ...center, label, kind: 'area', approximate: true };
}

export function listNearbySpots(gazetteer: Gazetteer, point: Point): Place[] {
  if (!isInServiceArea(point)) refuse('OUTSIDE_SERVICE_AREA');
  const spots: Place[] = [];
  for (const spot of gazetteer.publicSpots.iterateNearest(point, MATCH_RADIUS_KM)) {
    const isDistinct = spots.every(
      (other) => other.label !== spot.label && haversineKm(other, spot) >= MIN_SPACING_KM,
    );
    if (isDistinct && haversineKm(point, spot) >= MIN_DISTANCE_KM) spots.push(spot);
    if (spots.length === MAX_SPOTS) break;
  }
  return [...spots, getGridCell(gazetteer, point)];
}

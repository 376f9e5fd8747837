// What a map draws for a trip or for search results, in terms that both map libraries can render.

import { CITY_CENTER, KM_PER_DEGREE_LAT, toRadians, type Point } from '@tuleruta/contract/geo';
import type { Route, TripEnds } from '@tuleruta/contract/schemas/routes';

type MapResult = TripEnds & Pick<Route, 'id' | 'pickupRadiusKm'>;

export interface MapContent {
  origin?: Point | null;
  destination?: Point | null;
  /** Draws the pickup circle around `origin`. */
  pickupRadiusKm?: number;
  results?: MapResult[];
  selectedId?: string | null;
}

export type MapMarker = { key: string; point: Point } & (
  | { kind: 'origin' | 'destination' | 'dropOff' }
  | { kind: 'result'; nextResultId: string; resultCount: number }
  | { kind: 'selectedResult' | 'resultDot'; nextResultId: string }
);

export interface MapBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface MapOverlays {
  /** From back to front: the trip's ends, results from last to first, then the selected result. */
  markers: MapMarker[];
  /** An arc, so that nobody takes it for the roads that the driver uses. Empty without both ends. */
  line: Point[];
  circle?: { center: Point; radiusKm: number };
  /** Does not depend on `selectedId`, so selecting a result leaves the camera alone. */
  bounds: MapBounds;
}

const CITY_VIEW_RADIUS_KM = 6;
const MIN_VIEW_RADIUS_KM = 0.6;
/** More results than this overlap at the scale of the trip, so the map fits only their origins. */
const MAX_TRIP_VIEW_RESULT_COUNT = 4;
const ARC_SEGMENT_COUNT = 10;
/** The arc's height as a fraction of its chord. */
const ARC_BEND = 0.12;

export const getOrigin = (trip: TripEnds): Point => ({ lat: trip.originLat, lng: trip.originLng });
export const getDestination = (trip: TripEnds): Point => ({ lat: trip.destLat, lng: trip.destLng });

function createArc(from: Point, to: Point): Point[] {
  const latSpan = to.lat - from.lat;
  const lngSpan = to.lng - from.lng;
  return Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) => {
    const progress = index / ARC_SEGMENT_COUNT;
    const offset = 4 * ARC_BEND * progress * (1 - progress);
    return {
      lat: from.lat + latSpan * progress + lngSpan * offset,
      lng: from.lng + lngSpan * progress - latSpan * offset,
    };
  });
}

function getCircleCorners({ lat, lng }: Point, radiusKm: number): Point[] {
  const latRadius = radiusKm / KM_PER_DEGREE_LAT;
  const lngRadius = latRadius / Math.cos(toRadians(lat));
  return [
    { lat: lat - latRadius, lng: lng - lngRadius },
    { lat: lat + latRadius, lng: lng + lngRadius },
  ];
}

/** The box around `points`, or around the city when there are none. */
export function getBounds(points: Point[]): MapBounds {
  const corners = points[0]
    ? [...points, ...getCircleCorners(points[0], MIN_VIEW_RADIUS_KM)]
    : getCircleCorners(CITY_CENTER, CITY_VIEW_RADIUS_KM);
  const latitudes = corners.map(({ lat }) => lat);
  const longitudes = corners.map(({ lng }) => lng);
  return {
    south: Math.min(...latitudes),
    west: Math.min(...longitudes),
    north: Math.max(...latitudes),
    east: Math.max(...longitudes),
  };
}

/** Results that start at the same point share a marker, and each press selects the next of them. */
function createResultMarkers(results: MapResult[], selected: MapResult | undefined): MapMarker[] {
  const resultsByOrigin = new Map<string, MapResult[]>();
  for (const result of results) {
    const key = `${result.originLat},${result.originLng}`;
    resultsByOrigin.set(key, [...(resultsByOrigin.get(key) ?? []), result]);
  }
  return [...resultsByOrigin].flatMap(([key, group]): MapMarker | [] => {
    const selectedIndex = group.findIndex((result) => result === selected);
    const nextResult = group[(selectedIndex + 1) % group.length];
    if (!nextResult) return [];
    const marker = { point: getOrigin(nextResult), nextResultId: nextResult.id };
    // Android draws a marker once, as a bitmap, so its key changes with its content.
    return selected && selectedIndex >= 0
      ? { ...marker, key: selected.id, kind: 'selectedResult' }
      : { ...marker, key: `${key}:${group.length}`, kind: 'result', resultCount: group.length };
  });
}

function createEndMarkers(
  kind: 'origin' | 'destination' | 'dropOff',
  point?: Point | null,
): MapMarker[] {
  return point ? [{ key: kind, kind, point }] : [];
}

function createTripShapes({
  origin,
  destination,
  pickupRadiusKm,
}: MapContent): Pick<MapOverlays, 'line' | 'circle'> {
  return {
    line: origin && destination ? createArc(origin, destination) : [],
    circle: origin && pickupRadiusKm ? { center: origin, radiusKm: pickupRadiusKm } : undefined,
  };
}

function getPointsToFit(content: MapContent): Point[] {
  const { origin, destination, results = [] } = content;
  const origins = [...(origin ? [origin] : []), ...results.map(getOrigin)];
  if (results.length > MAX_TRIP_VIEW_RESULT_COUNT) return origins;

  const { line, circle } = createTripShapes(content);
  return [
    ...origins,
    ...(destination ? [destination] : []),
    ...results.map(getDestination),
    ...line,
    ...(circle ? getCircleCorners(circle.center, circle.radiusKm) : []),
  ];
}

export function createOverlays(content: MapContent): MapOverlays {
  const { origin, destination, results = [], selectedId } = content;
  const selected = results.find(({ id }) => id === selectedId);
  const selectedTrip = selected && {
    origin: getOrigin(selected),
    destination: getDestination(selected),
    pickupRadiusKm: selected.pickupRadiusKm,
  };
  const resultMarkers = createResultMarkers(results, selected);

  return {
    ...createTripShapes(selectedTrip ?? content),
    markers: [
      ...createEndMarkers('dropOff', selectedTrip?.destination),
      ...createEndMarkers('origin', origin),
      ...createEndMarkers('destination', destination),
      ...resultMarkers.filter(({ kind }) => kind === 'result').reverse(),
      ...resultMarkers.filter(({ kind }) => kind === 'selectedResult'),
    ],
    bounds: getBounds(getPointsToFit(content)),
  };
}

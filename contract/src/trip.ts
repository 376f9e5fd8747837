import type { Point } from './geo';
import type { TripEnds, TripLabels } from './schemas/routes';

type LabeledPoint = Point & { label: string };

export const toTripEnds = (origin: Point, destination: Point): TripEnds => ({
  originLat: origin.lat,
  originLng: origin.lng,
  destLat: destination.lat,
  destLng: destination.lng,
});

export const toLabeledTrip = (
  origin: LabeledPoint,
  destination: LabeledPoint,
): TripEnds & TripLabels => ({
  ...toTripEnds(origin, destination),
  originLabel: origin.label,
  destLabel: destination.label,
});

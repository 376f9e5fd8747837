import * as z from 'zod';
import { LIMITS } from '../limits';
import {
  count,
  days,
  id,
  instant,
  latitude,
  line,
  longitude,
  note,
  numberIn,
  time,
} from './fields';
import { car, person, trackRecord } from './users';

const routeStatus = z.enum(['active', 'paused']);
export const requestStatus = z.enum(['pending', 'accepted', 'declined', 'cancelled', 'removed']);
export const placeLabel = line(LIMITS.placeLabel);

export const tripEnds = z.object({
  originLat: latitude,
  originLng: longitude,
  destLat: latitude,
  destLng: longitude,
});

export const tripLabels = z.object({ originLabel: placeLabel, destLabel: placeLabel });

const editable = z.object({
  ...tripLabels.shape,
  ...tripEnds.shape,
  pickupRadiusKm: numberIn(LIMITS.pickupRadiusKm),
  days,
  departTime: time,
  returnTime: time.nullable(),
  seats: numberIn(LIMITS.seats).int(),
  /** Dollars, in whole cents. */
  pricePerSeat: numberIn(LIMITS.priceDollars, 'PRICE_OUT_OF_RANGE').multipleOf(0.01, 'NOT_A_PRICE'),
  notes: note,
  status: routeStatus,
});

export const newRoute = editable.partial({ returnTime: true, notes: true, status: true });
export const routeChanges = editable.partial();

export const route = editable.extend({
  id,
  /** Null, like `driver`, only on a deleted route whose driver deleted their account. */
  driverId: id.nullable(),
  driver: person.extend({ isPro: z.boolean(), points: count }).nullable(),
  /** Weekday to free seats, for each day that the route runs. */
  seatsLeft: z.record(z.string(), count),
  deleted: z.boolean(),
  createdAt: instant,
  updatedAt: instant,
});

/** The viewer's latest request on the route. */
const myRequest = z.object({ id, status: requestStatus, conversationId: id }).nullable();

export const foundRoute = route.extend({
  originDistanceKm: z.number(),
  destDistanceKm: z.number(),
  myRequest,
});

export const ownRoute = route.extend({ pendingCount: count, riderCount: count });
export const routeDetail = route.extend({ myRequest, car: car.nullable(), record: trackRecord });

export type RouteStatus = z.infer<typeof routeStatus>;
export type RequestStatus = z.infer<typeof requestStatus>;
export type TripEnds = z.infer<typeof tripEnds>;
export type TripLabels = z.infer<typeof tripLabels>;
export type RouteFields = z.infer<typeof editable>;
export type NewRoute = z.infer<typeof newRoute>;
export type RouteChanges = z.infer<typeof routeChanges>;
export type Route = z.infer<typeof route>;
export type FoundRoute = z.infer<typeof foundRoute>;
export type OwnRoute = z.infer<typeof ownRoute>;
export type RouteDetail = z.infer<typeof routeDetail>;

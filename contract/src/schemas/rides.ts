import * as z from 'zod';
import { count, date, id, role, time } from './fields';
import { pickup } from './requests';
import { tripLabels } from './routes';
import { car, person } from './users';

/** One rider's seat on one date. */
const rideSeat = z.object({
  requestId: id,
  conversationId: id,
  rider: person,
  pickup,
  /** This rider said that they can't go. */
  skipped: z.boolean(),
  completed: z.boolean(),
  /** The request was accepted on this date, after both the departure and this seat's pickup. */
  acceptedLate: z.boolean(),
  /** Whether they have seen that the driver skips this date; null if the driver doesn't. */
  sawSkip: z.boolean().nullable(),
});

/** A route on one date. A driver gets every seat, a rider only their own. */
export const ride = tripLabels.extend({
  routeId: id,
  date,
  departTime: time,
  returnTime: time.nullable(),
  pricePerSeat: z.number(),
  role,
  /** The viewer isn't going, by their own skip or the driver's. */
  skipped: z.boolean(),
  skippedBy: role.nullable(),
  driver: person,
  car: car.nullable(),
  seats: z.array(rideSeat),
});

/** Consecutive rides of one route, from `date` through `until`, that the viewer won't take. */
export const skip = tripLabels.extend({
  routeId: id,
  date,
  until: date,
  role,
  /** False when the viewer's driver skipped them. */
  isOwn: z.boolean(),
});

export const completion = tripLabels.extend({
  id,
  routeId: id,
  riderId: id.nullable(),
  driverId: id.nullable(),
  date,
  pointsAwarded: count,
  role,
  /** Who the viewer rode with; null once that account is deleted. */
  other: person.nullable(),
});

export type RideSeat = z.infer<typeof rideSeat>;
export type Ride = z.infer<typeof ride>;
export type Skip = z.infer<typeof skip>;
export type Completion = z.infer<typeof completion>;

import * as z from 'zod';
import { LIMITS } from '../limits';
import { days, id, instant, line, note, time } from './fields';
import { requestStatus, route } from './routes';
import { person, trackRecord } from './users';

/** What a driver and one rider agreed. Only those two see it. */
export const pickup = z.object({ place: line(LIMITS.pickupPlace), time: time.nullable() });

export const newSeatRequest = z.object({ days, note: note.nullish() });

export const seatRequest = z.object({
  id,
  routeId: id,
  /** Null, like `rider` and `conversationId`, once the rider has deleted their account. */
  riderId: id.nullable(),
  rider: person.extend({ record: trackRecord }).nullable(),
  days,
  note: z.string(),
  status: requestStatus,
  /** The reason given for a decline, a cancellation or a removal. */
  declineReason: z.string().nullable(),
  pickup,
  conversationId: id.nullable(),
  route,
  createdAt: instant,
  decidedAt: instant.nullable(),
});

export type Pickup = z.infer<typeof pickup>;
export type NewSeatRequest = z.infer<typeof newSeatRequest>;
export type SeatRequest = z.infer<typeof seatRequest>;

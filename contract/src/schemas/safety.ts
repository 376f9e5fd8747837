import * as z from 'zod';
import { LIMITS } from '../limits';
import { id, instant, text } from './fields';
import { person } from './users';

export const reportReason = z.enum([
  'harassment',
  'unsafe_driving',
  'no_show',
  'scam',
  'offensive',
  'other',
]);

export const newReport = z.object({
  userId: id,
  routeId: id.optional(),
  messageId: id.optional(),
  reason: reportReason,
  details: text(LIMITS.reportDetails).nullish(),
});

/** `person` is null once the blocked account is deleted; the block still holds if they return. */
export const block = z.object({ userId: id, person: person.nullable(), createdAt: instant });

export type NewReport = z.infer<typeof newReport>;
export type Block = z.infer<typeof block>;

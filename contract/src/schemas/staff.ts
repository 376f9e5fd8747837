// What staff see. Like everyone else, they never see a phone number or an e-mail address.

import * as z from 'zod';
import { count, date, id, instant } from './fields';
import { reportReason } from './safety';
import { person } from './users';

const evidence = z.object({
  displayName: z.string(),
  /** A `data:` URL, since the photo itself may have been replaced. */
  photoUrl: z.string().nullable(),
  route: z.object({ originLabel: z.string(), destLabel: z.string(), notes: z.string() }).optional(),
  /** Oldest first, ending with the reported message. */
  messages: z.array(z.object({ body: z.string(), sentAt: instant })).optional(),
  /** Their latest note or reason on a request between the two. */
  requestNote: z.string().optional(),
});

export const report = z.object({
  id,
  reason: reportReason,
  details: z.string(),
  evidence,
  /** Either is null once that account is deleted. */
  reporter: person.nullable(),
  subject: person.nullable(),
  subjectSuspended: z.boolean(),
  outcome: z.string(),
  createdAt: instant,
  closedAt: instant.nullable(),
});

export const member = person.extend({
  isStaff: z.boolean(),
  isPro: z.boolean(),
  proExpiresAt: instant.nullable(),
  suspended: z.boolean(),
  ridesCompleted: count,
  activeRoutes: count,
  reportsAgainst: count,
  createdAt: instant,
});

export const memberFilter = z.enum(['all', 'reported', 'suspended', 'pro']);

export const staffAction = z.object({
  id,
  kind: z.enum(['suspend', 'reinstate', 'grant_pro', 'close_report', 'add_staff', 'remove_staff']),
  /** Null for an action by `npm run staff` or by a deleted account. */
  staff: person.nullable(),
  subject: person.nullable(),
  note: z.string(),
  until: date.nullable(),
  createdAt: instant,
});

/** Seats are counted for each weekday: two seats from Monday to Friday are ten. */
const dayFigures = z.object({
  date,
  people: count,
  activeRoutes: count,
  seatsOffered: count,
  seatsFilled: count,
  ridesCompleted: count,
  searches: count,
  emptySearches: count,
});

export const overview = z.object({
  openReports: count,
  /** The last four weeks, ending today. */
  days: z.array(dayFigures),
});

export type Evidence = z.infer<typeof evidence>;
export type Report = z.infer<typeof report>;
export type Member = z.infer<typeof member>;
export type MemberFilter = z.infer<typeof memberFilter>;
export type StaffAction = z.infer<typeof staffAction>;
export type DayFigures = z.infer<typeof dayFigures>;
export type Overview = z.infer<typeof overview>;

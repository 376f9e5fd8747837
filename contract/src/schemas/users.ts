import * as z from 'zod';
import { LIMITS } from '../limits';
import { count, date, id, instant, language, line, role } from './fields';

/** All that one person may see of another. */
export const person = z.object({ id, displayName: z.string(), photoUrl: z.string().nullable() });

export const trackRecord = z.object({
  memberSince: date,
  ridesCompleted: count,
  /** Dates that they cancelled as a driver with under 12 hours' notice, in the last 90 days. */
  lateCancellations: count,
});

export const car = z.object({
  make: line(LIMITS.carDetail),
  model: line(LIMITS.carDetail),
  color: line(LIMITS.carDetail),
  /** Only the owner and accepted riders get it. */
  plate: line(LIMITS.plate).nullish(),
});

export const notificationSettings = z.object({
  requests: z.boolean(),
  decisions: z.boolean(),
  routeChanges: z.boolean(),
  skips: z.boolean(),
  reminders: z.boolean(),
  alerts: z.boolean(),
  messages: z.boolean(),
  pro: z.boolean(),
  // What goes by e-mail, or by text without an address.
  noticesByMail: z.boolean(),
  messagesByMail: z.boolean(),
  remindersByMail: z.boolean(),
});

/** The signed-in person. `displayName` is empty until profile setup. */
export const user = person.extend({
  email: z.string().nullable(),
  phone: z.string().nullable(),
  language,
  defaultRole: role,
  isPro: z.boolean(),
  proExpiresAt: instant.nullable(),
  points: count,
  ridesCompleted: count,
  createdAt: instant,
  profileComplete: z.boolean(),
  driverConfirmed: z.boolean(),
  /** Pro ended and paused some routes; the driver has yet to say which to keep. */
  mustChooseRoutes: z.boolean(),
  isStaff: z.boolean(),
  car: car.nullable(),
  notifications: notificationSettings,
});

export const profileChanges = z
  .object({
    displayName: line(LIMITS.displayName),
    language,
    defaultRole: role,
    /** Also confirms being 18 or over. */
    acceptTerms: z.literal(true, 'REQUIRED'),
    /** Licence, insurance, and making the trip anyway. */
    confirmDriver: z.literal(true, 'REQUIRED'),
    car: car.nullable(),
    notifications: notificationSettings.partial(),
  })
  .partial();

export type Person = z.infer<typeof person>;
export type TrackRecord = z.infer<typeof trackRecord>;
export type Car = z.infer<typeof car>;
export type NotificationSettings = z.infer<typeof notificationSettings>;
export type User = z.infer<typeof user>;
export type ProfileChanges = z.infer<typeof profileChanges>;

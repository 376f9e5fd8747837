// Maps a user row to API responses: `User` for its owner, and `Person` for other users.

import type { Car, NotificationSettings, Person, User } from '@tuleruta/contract/schemas/users';
import type { PersonRow, UserRow } from './repository';

const DEFAULT_NOTIFICATIONS: NotificationSettings = {
  requests: true,
  decisions: true,
  routeChanges: true,
  skips: true,
  reminders: true,
  alerts: true,
  messages: true,
  pro: true,
  noticesByMail: true,
  messagesByMail: true,
  remindersByMail: false,
};

export const toNotificationSettings = (stored: UserRow['notifications']): NotificationSettings => ({
  ...DEFAULT_NOTIFICATIONS,
  ...(stored as Partial<NotificationSettings>),
});

export const toPerson = (row: PersonRow): Person => ({
  id: row.id,
  displayName: row.displayName,
  photoUrl: row.photoId && `/api/photos/${row.photoId}`,
});

export function toCar(stored: UserRow['car'], { withPlate }: { withPlate: boolean }): Car | null {
  const car = stored as Car | null;
  return car && { ...car, plate: (withPlate && car.plate) || null };
}

export const isProfileComplete = (row: Pick<UserRow, 'displayName' | 'termsAcceptedAt'>): boolean =>
  row.displayName !== '' && row.termsAcceptedAt !== null;

export const toUser = (row: UserRow): User => ({
  ...toPerson(row),
  email: row.email,
  phone: row.phone,
  language: row.language,
  defaultRole: row.defaultRole,
  isPro: row.isPro,
  proExpiresAt: row.proExpiresAt?.toISOString() ?? null,
  points: row.points,
  ridesCompleted: row.ridesCompleted,
  createdAt: row.createdAt.toISOString(),
  profileComplete: isProfileComplete(row),
  driverConfirmed: row.driverConfirmedAt !== null,
  mustChooseRoutes: row.mustChooseRoutes,
  isStaff: row.isStaff,
  car: toCar(row.car, { withPlate: true }),
  notifications: toNotificationSettings(row.notifications),
});

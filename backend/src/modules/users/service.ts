import type { ProfileChanges, User } from '@tuleruta/contract/schemas/users';
import type { Updateable } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Users } from '../../infrastructure/database/schema';
import { transact, type UnitOfWork } from '../../infrastructure/transaction';
import { toAvatar } from './avatar';
import { lockCaller, replacePhoto, updateUser } from './repository';
import { requireNoSlurs } from './slurs';
import { toUser } from './views';

/** Updates a locked user, and invalidates the profile on their devices. */
export async function changeUser(
  work: UnitOfWork,
  id: string,
  changes: Updateable<Users>,
): Promise<User> {
  work.invalidate([id], 'me');
  return toUser(await updateUser(work.db, id, changes));
}

export function updateProfile(
  context: Context,
  id: string,
  changes: ProfileChanges,
): Promise<User> {
  const { acceptTerms, confirmDriver, notifications, car, ...fields } = changes;
  requireNoSlurs({
    displayName: fields.displayName,
    'car.make': car?.make,
    'car.model': car?.model,
    'car.color': car?.color,
  });
  return transact(context, async (work) => {
    const user = await lockCaller(work.db, id);
    return changeUser(work, id, {
      ...fields,
      car: car && { ...car, plate: car.plate?.toUpperCase() ?? null },
      termsAcceptedAt: user.termsAcceptedAt ?? (acceptTerms && work.now),
      driverConfirmedAt: user.driverConfirmedAt ?? (confirmDriver && work.now),
      notifications: { ...(user.notifications as object), ...notifications },
    });
  });
}

export async function setPhoto(context: Context, id: string, upload: Buffer | null): Promise<User> {
  const image = upload && (await toAvatar(upload));
  return transact(context, async (work) => {
    await lockCaller(work.db, id);
    return changeUser(work, id, { photoId: await replacePhoto(work.db, id, image) });
  });
}

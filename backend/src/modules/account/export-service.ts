import type { Output } from '@tuleruta/contract/api';
import type { Context } from '../../infrastructure/context';
import { refuse } from '../../infrastructure/refusal';
import { findPhotoAsDataUrl, findUser } from '../users/repository';
import { toUser } from '../users/views';
import { listUserRecords } from './export-repository';

/** Reads from one snapshot, so that the sections of the export agree with each other. */
export function exportAccount(
  context: Context,
  userId: string,
): Promise<Output<'GET /api/me/export'>> {
  return context.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (db) => {
      const user = (await findUser(db, userId)) ?? refuse('UNAUTHENTICATED');
      return {
        exportedAt: context.clock.now(),
        profile: {
          ...toUser(user),
          photoUrl: await findPhotoAsDataUrl(db, user.photoId),
          termsAcceptedAt: user.termsAcceptedAt,
          driverConfirmedAt: user.driverConfirmedAt,
        },
        ...(await listUserRecords(db, userId)),
      };
    });
}

// Data retained after an account's deletion, so that signing up again evades no suspension or block.

import { DAY_MS, addMilliseconds } from '@tuleruta/contract/calendar';
import { hashWithKey } from '../../infrastructure/hashing';
import { refuse } from '../../infrastructure/refusal';
import type { Sweep } from '../../infrastructure/scheduler';
import type { Settings } from '../../infrastructure/settings';
import { transact, type UnitOfWork } from '../../infrastructure/transaction';
import type { OnContactClaimed } from '../auth/service';
import { listContacts } from '../users/contact';
import type { UserRow } from '../users/repository';
import { insertBlock, listBlocksAgainst } from './block-repository';
import * as retention from './retention-repository';

const RETENTION_MS = 365 * DAY_MS;

export async function retainSafetyRecord(
  { db, now }: UnitOfWork,
  settings: Settings,
  user: UserRow,
): Promise<void> {
  const expiresAt = addMilliseconds(now, RETENTION_MS);
  await retention.expireReportsAbout(db, user.id, expiresAt);
  const suspended = user.suspendedAt !== null;
  if (!suspended && (await listBlocksAgainst(db, user.id)).length === 0) return;
  await retention.retainContacts(
    db,
    listContacts(user).map(({ value }) => ({
      contactHash: hashWithKey(settings, value),
      formerUserId: user.id,
      suspended,
      expiresAt,
    })),
  );
}

export const restoreSafetyRecord: OnContactClaimed = async ({ db, now }, userId, contactHash) => {
  const retained = await retention.takeRetainedContact(db, contactHash);
  if (!retained) return;
  if (retained.expiresAt > now) {
    if (retained.suspended) refuse('SUSPENDED');
    for (const block of await listBlocksAgainst(db, retained.formerUserId)) {
      // The blocker may be the one who claims the contact, as with a recycled phone number.
      if (block.blockerId !== userId) await insertBlock(db, { ...block, blockedId: userId });
    }
  }
  await retention.dropOrphanedBlocks(db, retained.formerUserId);
};

export const deleteExpiredSafetyRecords: Sweep = {
  name: 'delete expired safety records',
  everySeconds: 3600,
  run: (context) => transact(context, ({ db, now }) => retention.deleteExpired(db, now)),
};

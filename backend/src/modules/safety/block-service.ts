import type { Context } from '../../infrastructure/context';
import { refuse, refuseField } from '../../infrastructure/refusal';
import { transact, type UnitOfWork } from '../../infrastructure/transaction';
import { endRequestsBetween } from '../requests/service';
import { lockUsers } from '../users/repository';
import { deleteBlock, insertBlock } from './block-repository';

function invalidatePair(work: UnitOfWork, blockerId: string, blockedId: string): void {
  work.invalidate([blockerId], 'blocks');
  work.invalidate([blockerId, blockedId], 'conversations', 'routes');
}

export function blockUser(context: Context, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) refuseField('userId', 'INVALID');
  return transact(context, async (work) => {
    const pair = await lockUsers(work.db, [blockerId, blockedId]);
    if (pair.length < 2) refuse('NOT_FOUND');
    await insertBlock(work.db, { blockerId, blockedId, createdAt: work.now });
    await endRequestsBetween(work, blockerId, blockedId);
    invalidatePair(work, blockerId, blockedId);
  });
}

export const unblockUser = (
  context: Context,
  blockerId: string,
  blockedId: string,
): Promise<void> =>
  transact(context, async (work) => {
    await deleteBlock(work.db, blockerId, blockedId);
    invalidatePair(work, blockerId, blockedId);
  });

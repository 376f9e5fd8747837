import type { Context } from '../../infrastructure/context';
import { refuse, refuseField } from '../../infrastructure/refusal';
import { transact, type Work } from '../../infrastructure/transaction';
import { endRequestsBetween } from '../requests/service';
import { lockUsers } from '../users/repository';
import { deleteBlock, insertBlock } from './block-repository';

function refreshBoth(work: Work, blockerId: string, blockedId: string): void {
  work.changed([blockerId], 'blocks');
  work.changed([blockerId, blockedId], 'conversations', 'routes');
}

export function block(context: Context, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) refuseField('userId', 'INVALID');
  return transact(context, async (work) => {
    const pair = await lockUsers(work.db, [blockerId, blockedId]);
    if (pair.length < 2) refuse('NOT_FOUND');
    await insertBlock(work.db, { blockerId, blockedId, createdAt: work.now });
    await endRequestsBetween(work, blockerId, blockedId);
    refreshBoth(work, blockerId, blockedId);
  });
}

export const unblock = (context: Context, blockerId: string, blockedId: string): Promise<void> =>
  transact(context, async (work) => {
    await deleteBlock(work.db, blockerId, blockedId);
    refreshBoth(work, blockerId, blockedId);
  });

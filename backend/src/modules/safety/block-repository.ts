import type { Page } from '@tuleruta/contract/schemas/fields';
import type { Block } from '@tuleruta/contract/schemas/safety';
import type { Insertable } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import { pageNewestFirst, type Cursor } from '../../infrastructure/database/paging';
import type { Blocks } from '../../infrastructure/database/schema';
import { selectPerson } from '../users/repository';
import { toPerson } from '../users/views';

export async function insertBlock(db: Database, block: Insertable<Blocks>): Promise<void> {
  await db
    .insertInto('blocks')
    .values(block)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteBlock(
  db: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .execute();
}

export const listBlocksAgainst = (
  db: Database,
  blockedId: string,
): Promise<{ blockerId: string; createdAt: Date }[]> =>
  db
    .selectFrom('blocks')
    .select(['blockerId', 'createdAt'])
    .where('blockedId', '=', blockedId)
    .execute();

export const listBlocks = (db: Database, blockerId: string, cursor: Cursor): Promise<Page<Block>> =>
  pageNewestFirst(
    db
      .selectFrom('blocks')
      .select(['blockedId', 'createdAt', selectPerson('blocks.blockedId').as('person')])
      .where('blockerId', '=', blockerId),
    ['createdAt', 'blockedId'],
    cursor,
    ({ blockedId, person, createdAt }) => ({
      userId: blockedId,
      person: person && toPerson(person),
      createdAt: createdAt.toISOString(),
    }),
  );

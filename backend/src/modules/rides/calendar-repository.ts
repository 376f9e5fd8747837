import type { Language } from '@tuleruta/contract/language';
import type { Insertable } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import type { CalendarFeeds } from '../../infrastructure/database/schema';

export async function findSeed(db: Database, userId: string): Promise<string | undefined> {
  const feed = await db
    .selectFrom('calendarFeeds')
    .select('seed')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return feed?.seed;
}

export async function saveFeed(db: Database, feed: Insertable<CalendarFeeds>): Promise<void> {
  await db
    .insertInto('calendarFeeds')
    .values(feed)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(feed))
    .execute();
}

export async function deleteFeed(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('calendarFeeds').where('userId', '=', userId).execute();
}

export const findFeedOwner = (
  db: Database,
  tokenHash: string,
): Promise<{ id: string; language: Language } | undefined> =>
  db
    .selectFrom('calendarFeeds')
    .innerJoin('users', 'users.id', 'calendarFeeds.userId')
    .select(['users.id', 'users.language'])
    .where('tokenHash', '=', tokenHash)
    .where('suspendedAt', 'is', null)
    .executeTakeFirst();

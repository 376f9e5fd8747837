import type { Selectable } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import type { RetainedContacts } from '../../infrastructure/database/schema';

type RetainedContact = Selectable<RetainedContacts>;

export async function retainContacts(db: Database, contacts: RetainedContact[]): Promise<void> {
  await db.insertInto('retainedContacts').values(contacts).execute();
}

export const takeRetainedContact = (
  db: Database,
  contactHash: string,
): Promise<RetainedContact | undefined> =>
  db
    .deleteFrom('retainedContacts')
    .where('contactHash', '=', contactHash)
    .returningAll()
    .executeTakeFirst();

export async function expireReportsAbout(
  db: Database,
  subjectId: string,
  expiresAt: Date,
): Promise<void> {
  await db.updateTable('reports').set({ expiresAt }).where('subjectId', '=', subjectId).execute();
}

/** Deletes the blocks against a deleted account once it has no retained contact. */
export async function dropOrphanedBlocks(db: Database, formerUserId: string): Promise<void> {
  const remaining = db
    .selectFrom('retainedContacts')
    .select('contactHash')
    .where('formerUserId', '=', formerUserId);
  await db
    .deleteFrom('blocks')
    .where('blockedId', '=', formerUserId)
    .where(({ not, exists }) => not(exists(remaining)))
    .execute();
}

export async function deleteExpired(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('reports').where('expiresAt', '<=', now).execute();
  const deleted = await db
    .deleteFrom('retainedContacts')
    .where('expiresAt', '<=', now)
    .returning('formerUserId')
    .execute();
  for (const { formerUserId } of deleted) await dropOrphanedBlocks(db, formerUserId);
}

import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import type { OneTimeCodes, WrongTries } from '../../infrastructure/database/schema';
import type { Attempt } from './code-rules';

export type CodeRow = Selectable<OneTimeCodes>;

/** Serializes requests for one contact, so that concurrent guesses cannot exceed the limit. */
export async function lockContact(db: Database, contactHash: string): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${contactHash}, 0))`.execute(db);
}

export const listCodes = (db: Database, contactHash: string, since: Date): Promise<CodeRow[]> =>
  db
    .selectFrom('oneTimeCodes')
    .selectAll()
    .where('contactHash', '=', contactHash)
    .where('createdAt', '>', since)
    .orderBy('id', 'desc')
    .execute();

export const listWrongTries = (
  db: Database,
  contactHash: string,
  since: Date,
): Promise<Attempt[]> =>
  db
    .selectFrom('wrongTries')
    .select(['ipHash', 'createdAt'])
    .where('contactHash', '=', contactHash)
    .where('createdAt', '>', since)
    .execute();

export const insertCode = (db: Database, code: Insertable<OneTimeCodes>): Promise<CodeRow> =>
  db.insertInto('oneTimeCodes').values(code).returningAll().executeTakeFirstOrThrow();

export async function insertWrongTry(db: Database, attempt: Insertable<WrongTries>): Promise<void> {
  await db.insertInto('wrongTries').values(attempt).execute();
}

export async function deleteCode(db: Database, id: number): Promise<void> {
  await db.deleteFrom('oneTimeCodes').where('id', '=', id).execute();
}

/** Spends all codes of the same contact and purpose. Returns false if `code` was already spent. */
export async function markSpent(db: Database, code: CodeRow): Promise<boolean> {
  const spent = await db
    .updateTable('oneTimeCodes')
    .set({ spent: true })
    .where('contactHash', '=', code.contactHash)
    .where('purposeHash', '=', code.purposeHash)
    .where('spent', '=', false)
    .returning('id')
    .execute();
  return spent.some(({ id }) => id === code.id);
}

export async function deleteAttemptsBefore(db: Database, before: Date): Promise<void> {
  await db.deleteFrom('oneTimeCodes').where('createdAt', '<', before).execute();
  await db.deleteFrom('wrongTries').where('createdAt', '<', before).execute();
}

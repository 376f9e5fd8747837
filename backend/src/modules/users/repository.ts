import { sql, type RawBuilder, type Selectable, type Updateable } from 'kysely';
import type { Database } from '../../infrastructure/database/connection';
import type { Users } from '../../infrastructure/database/schema';
import { refuse } from '../../infrastructure/refusal';
import type { Contact } from './contact';

export type UserRow = Selectable<Users>;
export type PersonRow = Pick<UserRow, 'id' | 'displayName' | 'photoId'>;

const COLUMN_BY_CHANNEL = { email: 'email', sms: 'phone' } as const;

export const toContactColumns = ({ channel, value }: Contact): Updateable<Users> => ({
  [COLUMN_BY_CHANNEL[channel]]: value,
});

/** A column for any query: what `toPerson` needs of the user whose id is in `idColumn`. */
export const selectPerson = (idColumn: string): RawBuilder<PersonRow | null> => sql`(
  SELECT json_build_object('id', person.id, 'displayName', display_name, 'photoId', photo_id)
  FROM users AS person WHERE person.id = ${sql.ref(idColumn)}
)`;

export const findUser = (db: Database, id: string): Promise<UserRow | undefined> =>
  db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();

export const findUserByContact = (db: Database, contact: Contact): Promise<UserRow | undefined> =>
  db
    .selectFrom('users')
    .selectAll()
    .where(COLUMN_BY_CHANNEL[contact.channel], '=', contact.value)
    .executeTakeFirst();

/** Call once, before any other row lock. Locks in id order, and omits deleted accounts. */
export const lockUsers = (db: Database, ids: string[]): Promise<UserRow[]> =>
  db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', sql<string>`ANY(${ids})`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

/** Locks the caller and `otherIds`. Refuses a caller deleted or suspended since authentication. */
export async function lockCaller(
  db: Database,
  id: string,
  otherIds: string[] = [],
): Promise<UserRow> {
  const users = await lockUsers(db, [id, ...otherIds]);
  const caller = users.find((user) => user.id === id) ?? refuse('UNAUTHENTICATED');
  return caller.suspendedAt ? refuse('SUSPENDED') : caller;
}

export const insertUser = (
  db: Database,
  contact: Contact,
  fields: Pick<UserRow, 'language' | 'createdAt'>,
): Promise<UserRow> =>
  db
    .insertInto('users')
    .values({ ...toContactColumns(contact), ...fields })
    .returningAll()
    .executeTakeFirstOrThrow();

/** The user must be locked. */
export const updateUser = (
  db: Database,
  id: string,
  changes: Updateable<Users>,
): Promise<UserRow> =>
  db
    .updateTable('users')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

/** Returns the new photo's id. Each upload gets a new id, so that its URL is immutable. */
export async function replacePhoto(
  db: Database,
  userId: string,
  image: Buffer | null,
): Promise<string | null> {
  await db.deleteFrom('photos').where('userId', '=', userId).execute();
  if (!image) return null;
  const { id } = await db
    .insertInto('photos')
    .values({ userId, image })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function findPhoto(db: Database, id: string): Promise<Buffer | undefined> {
  const photo = await db
    .selectFrom('photos')
    .select('image')
    .where('id', '=', id)
    .executeTakeFirst();
  return photo?.image;
}

export async function findPhotoAsDataUrl(db: Database, id: string | null): Promise<string | null> {
  const image = id ? await findPhoto(db, id) : undefined;
  return image ? `data:image/webp;base64,${image.toString('base64')}` : null;
}

/** Foreign keys cascade to the user's own rows, and set references in shared rows to null. */
export async function deleteUser(db: Database, id: string): Promise<void> {
  await db.deleteFrom('users').where('id', '=', id).execute();
}

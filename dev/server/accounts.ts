import type { Context } from '@tuleruta/backend/infrastructure/context';
import { transact } from '@tuleruta/backend/infrastructure/transaction';
import { startSession } from '@tuleruta/backend/modules/auth/session-service';
import { readContact } from '@tuleruta/backend/modules/users/contact';
import { insertUser, updateUser } from '@tuleruta/backend/modules/users/repository';

export type AccountFields = Parameters<typeof updateUser>[2] & { displayName: string };

/** A signed-in account with a finished profile, without the wait for a code. */
export function createAccount(
  context: Context,
  contact: string,
  fields: AccountFields,
): Promise<{ id: string; token: string }> {
  return transact(context, async (work) => {
    const { db, now } = work;
    const { id } = await insertUser(db, readContact(contact), { language: 'en', createdAt: now });
    await updateUser(db, id, { termsAcceptedAt: now, ...fields });
    return { id, token: await startSession(work, id) };
  });
}

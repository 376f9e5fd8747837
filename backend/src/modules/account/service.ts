import type { CodeSent } from '@tuleruta/contract/schemas/auth';
import type { Language } from '@tuleruta/contract/language';
import type { Context } from '../../infrastructure/context';
import { transact, transactAlone } from '../../infrastructure/transaction';
import { checkCode, sendCode, spendCode, type Challenge } from '../auth/code-service';
import { endSessions } from '../auth/session-service';
import { anonymizeMessages } from '../chat/service';
import { anonymizeNotices } from '../notices/service';
import { withdrawPerson } from '../routes/service';
import { anonymizeReports } from '../safety/report-service';
import { retainSafetyRecord } from '../safety/retention-service';
import { anonymizeStaffNotes } from '../staff/service';
import { readContact } from '../users/contact';
import { deleteUser, findUser, findUserByContact } from '../users/repository';

export const deleteAccount = (context: Context, userId: string): Promise<void> =>
  transactAlone(context, async (work) => {
    const user = await findUser(work.db, userId);
    if (!user) return;
    await withdrawPerson(work, userId, 'delete');
    await anonymizeMessages(work, userId);
    await anonymizeNotices(work, userId);
    await anonymizeReports(work, userId);
    await anonymizeStaffNotes(work, userId);
    await retainSafetyRecord(work, context.settings, user);
    await endSessions(work, userId);
    await deleteUser(work.db, userId);
  });

/** Someone who is not signed in: they may have lost the phone, or be suspended. */
interface Visitor {
  contact: string;
  ip: string;
}

const challengeFor = ({ contact, ip }: Visitor): Challenge => ({
  contact: readContact(contact),
  ip,
  use: 'deleteAccount',
});

export const sendDeletionCode = (
  context: Context,
  visitor: Visitor,
  language: Language,
): Promise<CodeSent> => sendCode(context, challengeFor(visitor), language);

/** False when the contact has no account. */
export async function deleteAccountByCode(
  context: Context,
  visitor: Visitor,
  typed: string,
): Promise<boolean> {
  const challenge = challengeFor(visitor);
  const code = await checkCode(context, challenge, typed);
  await transact(context, (work) => spendCode(work, code));
  const user = await findUserByContact(context.db, challenge.contact);
  if (user) await deleteAccount(context, user.id);
  return user !== undefined;
}

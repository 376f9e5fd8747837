import { addMilliseconds, DAY_MS } from '@tuleruta/contract/calendar';
import type { CodeSent } from '@tuleruta/contract/schemas/auth';
import type { Language } from '@tuleruta/contract/language';
import type { Context } from '../../infrastructure/context';
import type { Sweep } from '../../infrastructure/scheduler';
import type { Settings } from '../../infrastructure/settings';
import { transact, transactExclusively, type UnitOfWork } from '../../infrastructure/transaction';
import { checkCode, sendCode, spendCode, type Challenge } from '../auth/code-service';
import { endSessions } from '../auth/session-service';
import { anonymizeMessages } from '../chat/service';
import { eraseNoticeText } from '../notices/repository';
import { withdrawUser } from '../routes/service';
import { anonymizeReports } from '../safety/report-service';
import { retainSafetyRecord } from '../safety/retention-service';
import { anonymizeStaffNotes } from '../staff/service';
import { readContact } from '../users/contact';
import { deleteUser, findUser, findUserByContact } from '../users/repository';
import { findAbandonedAccount } from './repository';

const ABANDONED_AFTER_MS = 30 * DAY_MS;

/** Requires `transactExclusively`. */
async function eraseAccount(work: UnitOfWork, settings: Settings, userId: string): Promise<void> {
  const user = await findUser(work.db, userId);
  if (!user) return;
  await withdrawUser(work, userId, 'delete');
  await anonymizeMessages(work, userId);
  await eraseNoticeText(work.db, userId);
  await anonymizeReports(work, userId);
  await anonymizeStaffNotes(work, userId);
  await retainSafetyRecord(work, settings, user);
  await endSessions(work, userId);
  await deleteUser(work.db, userId);
}

export const deleteAccount = (context: Context, userId: string): Promise<void> =>
  transactExclusively(context, (work) => eraseAccount(work, context.settings, userId));

export const deleteAbandonedAccounts: Sweep = {
  name: 'delete abandoned accounts',
  everySeconds: 3600,
  async run(context) {
    const createdBefore = addMilliseconds(context.clock.now(), -ABANDONED_AFTER_MS);
    while (await findAbandonedAccount(context.db, createdBefore)) {
      await transactExclusively(context, async (work) => {
        // Read again under the lock, because the owner may have signed in since.
        const account = await findAbandonedAccount(work.db, createdBefore);
        if (account) await eraseAccount(work, context.settings, account.id);
      });
    }
  },
};

/** An unauthenticated user, who may have lost their device or be suspended. */
interface DeletionRequester {
  contact: string;
  ip: string;
}

const createDeletionChallenge = ({ contact, ip }: DeletionRequester): Challenge => ({
  contact: readContact(contact),
  ip,
  use: 'deleteAccount',
});

export const sendDeletionCode = (
  context: Context,
  requester: DeletionRequester,
  language: Language,
): Promise<CodeSent> => sendCode(context, createDeletionChallenge(requester), language);

/** False when the contact has no account. */
export async function deleteAccountByCode(
  context: Context,
  requester: DeletionRequester,
  enteredCode: string,
): Promise<boolean> {
  const challenge = createDeletionChallenge(requester);
  const code = await checkCode(context, challenge, enteredCode);
  await transact(context, (work) => spendCode(work, code));
  const user = await findUserByContact(context.db, challenge.contact);
  if (user) await deleteAccount(context, user.id);
  return user !== undefined;
}

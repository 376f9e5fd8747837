// Sign-in, and changes to an account's contacts.

import type { Output, ParsedInput } from '@tuleruta/contract/api';
import type { User } from '@tuleruta/contract/schemas/users';
import type { Context } from '../../infrastructure/context';
import { Refusal, refuse, refuseField } from '../../infrastructure/refusal';
import { transact, type UnitOfWork } from '../../infrastructure/transaction';
import { listContacts, readContact, type Contact } from '../users/contact';
import * as users from '../users/repository';
import { changeUser } from '../users/service';
import { toUser } from '../users/views';
import type { CodeRow } from './code-repository';
import { checkCode, sendCode, spendCode, type Challenge } from './code-service';
import { startSession } from './session-service';

/** Runs whenever an account gains a contact, given as its keyed hash. It may refuse. */
export type OnContactClaimed = (
  work: UnitOfWork,
  userId: string,
  contactHash: string,
) => Promise<void>;

interface ContactChange {
  userId: string;
  ip: string;
  contact: string;
  via?: Contact['channel'];
}

export const createSignInChallenge = (typed: string, ip: string): Challenge => ({
  contact: readContact(typed),
  ip,
  use: 'signIn',
});

export async function signIn(
  context: Context,
  challenge: Challenge,
  typedCode: string,
  onContactClaimed: OnContactClaimed,
): Promise<Output<'POST /api/auth/session'>> {
  const code = await checkCode(context, challenge, typedCode);
  return transact(context, async (work) => {
    await spendCode(work, code);
    const existingUser = await users.findUserByContact(work.db, challenge.contact);
    const fields = { language: code.language, createdAt: work.now };
    const user = await (existingUser
      ? users.lockCaller(work.db, existingUser.id)
      : users.insertUser(work.db, challenge.contact, fields));
    if (!existingUser) await onContactClaimed(work, user.id, code.contactHash);
    return { token: await startSession(work, user.id), user: toUser(user) };
  });
}

async function createContactChallenges(
  context: Context,
  { userId, ip, contact, via }: ContactChange,
): Promise<{ user: users.UserRow; current: Challenge; next: Challenge }> {
  const next = readContact(contact);
  const user = (await users.findUser(context.db, userId)) ?? refuse('UNAUTHENTICATED');
  const contacts = listContacts(user);
  if (contacts.some(({ value }) => value === next.value)) refuseField('contact', 'SAME_CONTACT');
  const current =
    contacts.find(({ channel }) => !via || channel === via) ?? refuse('INVALID_INPUT');
  const common = { ip, use: 'changeContact', scope: `${userId} ${next.value}` } as const;
  return { user, current: { ...common, contact: current }, next: { ...common, contact: next } };
}

export async function sendContactCodes(
  context: Context,
  change: ContactChange,
): Promise<Output<'POST /api/me/contact-codes'>> {
  const { user, current, next } = await createContactChallenges(context, change);
  return {
    next: await sendCode(context, next, user.language),
    current: await sendCode(context, current, user.language),
  };
}

export async function changeContact(
  context: Context,
  change: ContactChange & ParsedInput<'PUT /api/me/contact'>['body'],
  onContactClaimed: OnContactClaimed,
): Promise<User> {
  const { user, current, next } = await createContactChallenges(context, change);
  const checkCodeField = (
    challenge: Challenge,
    field: 'currentCode' | 'newCode',
  ): Promise<CodeRow> =>
    checkCode(context, challenge, change[field]).catch((error: unknown) => {
      throw error instanceof Refusal ? new Refusal(error.code, { [field]: 'INVALID' }) : error;
    });
  const currentCode = await checkCodeField(current, 'currentCode');
  const newCode = await checkCodeField(next, 'newCode');
  const inLockOrder = [currentCode, newCode].sort((a, b) =>
    a.contactHash < b.contactHash ? -1 : 1,
  );

  return transact(context, async (work) => {
    for (const code of inLockOrder) await spendCode(work, code);
    // Checked only after verification, so that it cannot be used to enumerate accounts.
    if (await users.findUserByContact(work.db, next.contact)) refuse('CONTACT_TAKEN');
    await users.lockCaller(work.db, user.id);
    await onContactClaimed(work, user.id, newCode.contactHash);
    return changeUser(work, user.id, users.toContactColumns(next.contact));
  });
}

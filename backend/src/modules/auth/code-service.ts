// Proves that someone can read a phone or a mailbox.

import { randomInt } from 'node:crypto';
import { MINUTES_PER_DAY, addMilliseconds } from '@tuleruta/contract/calendar';
import type { Language } from '@tuleruta/contract/language';
import { CODE_LENGTH } from '@tuleruta/contract/limits';
import type { CodeSent } from '@tuleruta/contract/schemas/auth';
import type { Context } from '../../infrastructure/context';
import { keyedHash } from '../../infrastructure/hashing';
import { refuse } from '../../infrastructure/refusal';
import { transact, type Work } from '../../infrastructure/transaction';
import { displayContact, type Contact } from '../users/contact';
import * as repository from './code-repository';
import * as rules from './code-rules';
import { wordCode, type CodeUse } from './code-wording';

export interface Challenge {
  contact: Contact;
  ip: string;
  use: CodeUse;
  /** Narrows the use, so that a code sent for one change can't confirm another. */
  scope?: string;
}

type Hashes = Pick<repository.CodeRow, 'contactHash' | 'ipHash' | 'purposeHash' | 'codeHash'>;

const hashesOf = ({ settings }: Context, challenge: Challenge, code: string): Hashes => ({
  contactHash: keyedHash(settings, challenge.contact.value),
  ipHash: keyedHash(settings, challenge.ip),
  purposeHash: keyedHash(settings, `${challenge.use} ${challenge.scope ?? ''}`),
  codeHash: keyedHash(settings, `${challenge.contact.value} ${code}`),
});

const historyStart = (work: Work): Date => addMilliseconds(work.now, -rules.HISTORY_MS);

async function deliver(
  context: Context,
  { channel, value }: Contact,
  { subject, text }: { subject: string; text: string },
): Promise<void> {
  const sms = channel === 'sms' ? (context.sms ?? refuse('SMS_UNAVAILABLE')) : undefined;
  const cap = { calls: context.settings.SMS_CODES_PER_DAY, minutes: MINUTES_PER_DAY };
  if (sms && !(await context.rateLimiter.tryConsume('code texts', cap))) refuse('TOO_MANY_CODES');
  try {
    await (sms ? sms.send(value, text) : context.mail.send({ to: value, subject, text }));
  } catch (err) {
    context.log.error({ err, channel }, 'a code was not delivered');
    refuse('DELIVERY_FAILED');
  }
}

export async function sendCode(
  context: Context,
  challenge: Challenge,
  language: Language,
): Promise<CodeSent> {
  const { contact } = challenge;
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const hashes = hashesOf(context, challenge, code);

  const { stored, resendInSeconds } = await transact(context, async (work) => {
    await repository.lockContact(work.db, hashes.contactHash);
    const codes = await repository.listCodes(work.db, hashes.contactHash, historyStart(work));
    const [newest] = rules.workingCodes(codes, hashes.purposeHash);
    const wait = rules.secondsUntilResend(newest, work.now);
    if (wait > 0) return { resendInSeconds: wait };
    if (!rules.mayHaveAnotherCode(codes, hashes.ipHash)) refuse('TOO_MANY_CODES');
    return {
      stored: await repository.insertCode(work.db, { ...hashes, language, createdAt: work.now }),
      resendInSeconds: rules.RESEND_SECONDS,
    };
  });

  if (stored) {
    try {
      await deliver(context, contact, wordCode(code, challenge.use, language));
    } catch (error) {
      // A code that never left doesn't count against the person.
      await repository.deleteCode(context.db, stored.id);
      throw error;
    }
  }
  return { channel: contact.channel, sentTo: displayContact(contact), resendInSeconds };
}

/** Has its own transaction, so that a wrong try is counted although the call is refused. */
export async function checkCode(
  context: Context,
  challenge: Challenge,
  code: string,
): Promise<repository.CodeRow> {
  const { contactHash, ipHash, purposeHash, codeHash } = hashesOf(context, challenge, code);
  const match = await transact(context, async (work) => {
    const { db, now } = work;
    await repository.lockContact(db, contactHash);
    const wrongTries = await repository.listWrongTries(db, contactHash, historyStart(work));
    if (!rules.mayTryAgain(wrongTries, ipHash, now)) refuse('TOO_MANY_TRIES');
    const codes = await repository.listCodes(db, contactHash, historyStart(work));
    const found = rules.workingCodes(codes, purposeHash).find((row) => row.codeHash === codeHash);
    if (!found) await repository.insertWrongTry(db, { contactHash, ipHash, createdAt: now });
    return found;
  });
  if (!match) refuse('WRONG_CODE');
  return rules.hasExpired(match, context.clock.now()) ? refuse('EXPIRED_CODE') : match;
}

/** Uses up a checked code, and holds its contact until the transaction ends. */
export async function spendCode(work: Work, code: repository.CodeRow): Promise<void> {
  await repository.lockContact(work.db, code.contactHash);
  if (!(await repository.markSpent(work.db, code))) refuse('WRONG_CODE');
}

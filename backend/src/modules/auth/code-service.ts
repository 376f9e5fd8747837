// One-time codes, which verify that a user controls a phone number or e-mail address.

import { randomInt } from 'node:crypto';
import { MINUTES_PER_DAY, addMilliseconds } from '@tuleruta/contract/calendar';
import type { Language } from '@tuleruta/contract/language';
import { CODE_LENGTH } from '@tuleruta/contract/limits';
import type { CodeSent } from '@tuleruta/contract/schemas/auth';
import type { Context } from '../../infrastructure/context';
import { hashWithKey } from '../../infrastructure/hashing';
import { refuse } from '../../infrastructure/refusal';
import { transact, type UnitOfWork } from '../../infrastructure/transaction';
import { formatContact, type Contact } from '../users/contact';
import * as repository from './code-repository';
import * as rules from './code-rules';
import { formatCodeMessage, type CodeUse } from './code-wording';

export interface Challenge {
  contact: Contact;
  ip: string;
  use: CodeUse;
  /** Narrows the use, so that a code sent for one change can't confirm another. */
  scope?: string;
}

type Hashes = Pick<repository.CodeRow, 'contactHash' | 'ipHash' | 'purposeHash' | 'codeHash'>;

const hashChallenge = ({ settings }: Context, challenge: Challenge, code: string): Hashes => ({
  contactHash: hashWithKey(settings, challenge.contact.value),
  ipHash: hashWithKey(settings, challenge.ip),
  purposeHash: hashWithKey(settings, `${challenge.use} ${challenge.scope ?? ''}`),
  codeHash: hashWithKey(settings, `${challenge.contact.value} ${code}`),
});

const getHistoryStart = (work: UnitOfWork): Date => addMilliseconds(work.now, -rules.HISTORY_MS);

async function deliverCode(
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
  const hashes = hashChallenge(context, challenge, code);

  const { stored, resendInSeconds } = await transact(context, async (work) => {
    await repository.lockContact(work.db, hashes.contactHash);
    const codes = await repository.listCodes(work.db, hashes.contactHash, getHistoryStart(work));
    const [newest] = rules.listUsableCodes(codes, hashes.purposeHash);
    const delaySeconds = rules.getResendDelaySeconds(newest, work.now);
    if (delaySeconds > 0) return { resendInSeconds: delaySeconds };
    if (!rules.canIssueCode(codes, hashes.ipHash)) refuse('TOO_MANY_CODES');
    return {
      stored: await repository.insertCode(work.db, { ...hashes, language, createdAt: work.now }),
      resendInSeconds: rules.RESEND_SECONDS,
    };
  });

  if (stored) {
    try {
      await deliverCode(context, contact, formatCodeMessage(code, challenge.use, language));
    } catch (error) {
      // An undelivered code does not count toward the limits.
      await repository.deleteCode(context.db, stored.id);
      throw error;
    }
  }
  return { channel: contact.channel, sentTo: formatContact(contact), resendInSeconds };
}

/** Runs its own transaction, so that a failed attempt is recorded although the request fails. */
export async function checkCode(
  context: Context,
  challenge: Challenge,
  code: string,
): Promise<repository.CodeRow> {
  const { contactHash, ipHash, purposeHash, codeHash } = hashChallenge(context, challenge, code);
  const match = await transact(context, async (work) => {
    const { db, now } = work;
    await repository.lockContact(db, contactHash);
    const wrongTries = await repository.listWrongTries(db, contactHash, getHistoryStart(work));
    if (!rules.canAttemptCode(wrongTries, ipHash, now)) refuse('TOO_MANY_TRIES');
    const codes = await repository.listCodes(db, contactHash, getHistoryStart(work));
    const found = rules.findMatchingCode(codes, purposeHash, codeHash);
    if (!found) await repository.insertWrongTry(db, { contactHash, ipHash, createdAt: now });
    return found;
  });
  if (!match) refuse('WRONG_CODE');
  return rules.hasExpired(match, context.clock.now()) ? refuse('EXPIRED_CODE') : match;
}

/** Spends a verified `code`, and locks its contact until the transaction ends. */
export async function spendCode(work: UnitOfWork, code: repository.CodeRow): Promise<void> {
  await repository.lockContact(work.db, code.contactHash);
  if (!(await repository.markSpent(work.db, code))) refuse('EXPIRED_CODE');
}

// Limits on issuing and attempting codes. Most are counted per contact and IP address,
// so that a stranger's attempts don't lock the owner out.

import { DAY_MS, MINUTE_MS } from '@tuleruta/contract/calendar';

export const CODE_MINUTES = 10;
export const RESEND_SECONDS = 60;
/** The time window of the `codes` and `wrongTries` that these functions receive. */
export const HISTORY_MS = DAY_MS;

// Texts can be slow, so an older code may be the first to arrive.
const MAX_USABLE_CODES = 3;
const MAX_CODES_PER_DAY = { perIp: 10, perContact: 30 };
const MAX_WRONG_TRIES = { perIpInTenMinutes: 5, perContactInOneDay: 100 };

export interface Attempt {
  ipHash: string;
  createdAt: Date;
}

export interface IssuedCode extends Attempt {
  purposeHash: string;
  codeHash: string;
  spent: boolean;
}

const getAgeMs = (attempt: Attempt, now: Date): number =>
  now.getTime() - attempt.createdAt.getTime();

/** `codes` and the result are ordered newest first. */
export const listUsableCodes = <Code extends IssuedCode>(
  codes: Code[],
  purposeHash: string,
): Code[] =>
  codes
    .filter((code) => code.purposeHash === purposeHash && !code.spent)
    .slice(0, MAX_USABLE_CODES);

/** Includes spent codes, so that a retry after a lost response does not count as a wrong try. */
export const findMatchingCode = <Code extends IssuedCode>(
  codes: Code[],
  purposeHash: string,
  codeHash: string,
): Code | undefined =>
  [...listUsableCodes(codes, purposeHash), ...codes.filter(({ spent }) => spent)].find(
    (code) => code.codeHash === codeHash,
  );

export const hasExpired = (code: IssuedCode, now: Date): boolean =>
  code.spent || getAgeMs(code, now) > CODE_MINUTES * MINUTE_MS;

export const getResendDelaySeconds = (newest: Attempt | undefined, now: Date): number =>
  newest ? Math.max(0, Math.ceil(RESEND_SECONDS - Math.abs(getAgeMs(newest, now)) / 1000)) : 0;

export const canIssueCode = (codes: Attempt[], ipHash: string): boolean =>
  codes.length < MAX_CODES_PER_DAY.perContact &&
  codes.filter((code) => code.ipHash === ipHash).length < MAX_CODES_PER_DAY.perIp;

export const canAttemptCode = (wrongTries: Attempt[], ipHash: string, now: Date): boolean =>
  wrongTries.length < MAX_WRONG_TRIES.perContactInOneDay &&
  wrongTries.filter(
    (attempt) => attempt.ipHash === ipHash && getAgeMs(attempt, now) < 10 * MINUTE_MS,
  ).length < MAX_WRONG_TRIES.perIpInTenMinutes;

// When a contact may have another code or another try. Most limits count one IP address at a time,
// so that a stranger's attempts don't lock the owner out.

import { DAY_MS, MINUTE_MS } from '@tuleruta/contract/calendar';

export const CODE_MINUTES = 10;
export const RESEND_SECONDS = 60;
/** Every list given to these rules covers this long. */
export const HISTORY_MS = DAY_MS;

// Texts can be slow, so an older code may be the first to arrive.
const WORKING_CODES = 3;
const CODES_A_DAY = { address: 10, contact: 30 };
const WRONG_TRIES = { addressInTenMinutes: 5, contactInADay: 100 };

export interface Attempt {
  ipHash: string;
  createdAt: Date;
}

export interface IssuedCode extends Attempt {
  purposeHash: string;
  spent: boolean;
}

const ageMs = (attempt: Attempt, now: Date): number => now.getTime() - attempt.createdAt.getTime();

/** Takes and gives codes newest first. */
export const workingCodes = <Code extends IssuedCode>(codes: Code[], purposeHash: string): Code[] =>
  codes.filter((code) => code.purposeHash === purposeHash && !code.spent).slice(0, WORKING_CODES);

export const hasExpired = (code: Attempt, now: Date): boolean =>
  ageMs(code, now) > CODE_MINUTES * MINUTE_MS;

export const secondsUntilResend = (newest: Attempt | undefined, now: Date): number =>
  newest ? Math.max(0, Math.ceil(RESEND_SECONDS - Math.abs(ageMs(newest, now)) / 1000)) : 0;

export const mayHaveAnotherCode = (codes: Attempt[], ipHash: string): boolean =>
  codes.length < CODES_A_DAY.contact &&
  codes.filter((code) => code.ipHash === ipHash).length < CODES_A_DAY.address;

export const mayTryAgain = (wrongTries: Attempt[], ipHash: string, now: Date): boolean =>
  wrongTries.length < WRONG_TRIES.contactInADay &&
  wrongTries.filter((tried) => tried.ipHash === ipHash && ageMs(tried, now) < 10 * MINUTE_MS)
    .length < WRONG_TRIES.addressInTenMinutes;

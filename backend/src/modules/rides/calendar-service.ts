import { addDays, toStocktonDate } from '@tuleruta/contract/calendar';
import { SKIP_AHEAD_DAYS, UPCOMING_DAYS } from '@tuleruta/contract/limits';
import type { Context } from '../../infrastructure/context';
import { keyedHash, generateToken, hashToken } from '../../infrastructure/hashing';
import { refuse } from '../../infrastructure/refusal';
import { transact } from '../../infrastructure/transaction';
import { lockCaller } from '../users/repository';
import { writeFeed } from './calendar-feed';
import { deleteFeed, findFeedOwner, findSeed, saveFeed } from './calendar-repository';
import { schedulesOfPerson } from './ride-repository';
import { ridesOf } from './ride-rules';

const tokenOf = (context: Context, seed: string): string =>
  keyedHash(context.settings, `calendar ${seed}`);

const urlOf = (context: Context, seed: string): string =>
  new URL(`/api/calendars/${tokenOf(context, seed)}/tuleruta.ics`, context.settings.PUBLIC_URL)
    .href;

export async function findFeedUrl(context: Context, userId: string): Promise<string | null> {
  const seed = await findSeed(context.db, userId);
  return seed ? urlOf(context, seed) : null;
}

/** Asking again gives the same address, so a second calendar doesn't cut off the first. */
export function openFeed(context: Context, userId: string): Promise<string> {
  return transact(context, async (work) => {
    await lockCaller(work.db, userId);
    const seed = (await findSeed(work.db, userId)) ?? generateToken();
    await saveFeed(work.db, { userId, seed, tokenHash: hashToken(tokenOf(context, seed)) });
    work.changed([userId], 'rides');
    return urlOf(context, seed);
  });
}

export function revokeFeed(context: Context, userId: string): Promise<void> {
  return transact(context, async (work) => {
    await lockCaller(work.db, userId);
    await deleteFeed(work.db, userId);
    work.changed([userId], 'rides');
  });
}

export async function readFeed(context: Context, token: string): Promise<string> {
  const owner = (await findFeedOwner(context.db, hashToken(token))) ?? refuse('NOT_FOUND');
  const now = context.clock.now();
  const today = toStocktonDate(now);
  const span = { from: addDays(today, -UPCOMING_DAYS), to: addDays(today, SKIP_AHEAD_DAYS) };
  const schedules = await schedulesOfPerson(context.db, owner.id, span);
  return writeFeed(
    schedules.map((schedule) => ridesOf(schedule, owner.id)),
    {
      userId: owner.id,
      language: owner.language,
      now,
      weekUrl: new URL('/week', context.settings.PUBLIC_URL).href,
    },
  );
}

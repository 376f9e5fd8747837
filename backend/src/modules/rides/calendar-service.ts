import { addDays, toStocktonDate } from '@tuleruta/contract/calendar';
import { SKIP_AHEAD_DAYS, UPCOMING_DAYS } from '@tuleruta/contract/limits';
import type { Context } from '../../infrastructure/context';
import { hashWithKey, generateToken, hashToken } from '../../infrastructure/hashing';
import { refuse } from '../../infrastructure/refusal';
import { transact } from '../../infrastructure/transaction';
import { lockCaller } from '../users/repository';
import { serializeFeed } from './calendar-feed';
import { deleteFeed, findFeedOwner, findSeed, saveFeed } from './calendar-repository';
import { findUserSchedules } from './ride-repository';
import { expandRides } from './ride-rules';

const deriveFeedToken = (context: Context, seed: string): string =>
  hashWithKey(context.settings, `calendar ${seed}`);

const buildFeedUrl = (context: Context, seed: string): string =>
  new URL(
    `/api/calendars/${deriveFeedToken(context, seed)}/tuleruta.ics`,
    context.settings.PUBLIC_URL,
  ).href;

export async function findFeedUrl(context: Context, userId: string): Promise<string | null> {
  const seed = await findSeed(context.db, userId);
  return seed ? buildFeedUrl(context, seed) : null;
}

/** Idempotent, so that subscribing a second calendar does not break the first. */
export function openFeed(context: Context, userId: string): Promise<string> {
  return transact(context, async (work) => {
    await lockCaller(work.db, userId);
    const seed = (await findSeed(work.db, userId)) ?? generateToken();
    await saveFeed(work.db, { userId, seed, tokenHash: hashToken(deriveFeedToken(context, seed)) });
    work.invalidate([userId], 'rides');
    return buildFeedUrl(context, seed);
  });
}

export function revokeFeed(context: Context, userId: string): Promise<void> {
  return transact(context, async (work) => {
    await lockCaller(work.db, userId);
    await deleteFeed(work.db, userId);
    work.invalidate([userId], 'rides');
  });
}

export async function readFeed(context: Context, token: string): Promise<string> {
  const owner = (await findFeedOwner(context.db, hashToken(token))) ?? refuse('NOT_FOUND');
  const now = context.clock.now();
  const today = toStocktonDate(now);
  const range = { from: addDays(today, -UPCOMING_DAYS), to: addDays(today, SKIP_AHEAD_DAYS) };
  const schedules = await findUserSchedules(context.db, owner.id, range);
  return serializeFeed(
    schedules.map((schedule) => expandRides(schedule, owner.id)),
    {
      userId: owner.id,
      language: owner.language,
      now,
      weekUrl: new URL('/week', context.settings.PUBLIC_URL).href,
    },
  );
}

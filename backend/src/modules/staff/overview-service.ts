import { addDays, toStocktonDate } from '@tuleruta/contract/calendar';
import type { Overview } from '@tuleruta/contract/schemas/staff';
import type { Context } from '../../infrastructure/context';
import type { Sweep } from '../../infrastructure/scheduler';
import * as figures from './overview-repository';

const DAYS_SHOWN = 28;
const FRESH_MS = 30_000;

function periodAt(now: Date): figures.Period {
  const today = toStocktonDate(now);
  return { from: addDays(today, 1 - DAYS_SHOWN), today };
}

export const countDailyFigures: Sweep = {
  name: 'count daily figures',
  everySeconds: 900,
  run: ({ db, clock }) => figures.countFigures(db, periodAt(clock.now()), clock.now()),
};

export async function readOverview({ db, clock, scheduler }: Context): Promise<Overview> {
  const now = clock.now();
  const period = periodAt(now);
  const countedAt = await figures.findCountedAt(db, period.today);
  const isFresh = countedAt && Math.abs(now.getTime() - countedAt.getTime()) < FRESH_MS;
  if (!isFresh) await scheduler.wake(countDailyFigures);
  return {
    openReports: await figures.countOpenReports(db),
    days: await figures.listFigures(db, period),
  };
}

import { addDays, toStocktonDate } from '@tuleruta/contract/calendar';
import type { Overview } from '@tuleruta/contract/schemas/staff';
import type { Context } from '../../infrastructure/context';
import type { Sweep } from '../../infrastructure/scheduler';
import * as figures from './overview-repository';

const DAYS_SHOWN = 28;
const MAX_AGE_MS = 30_000;

function getOverviewPeriod(now: Date): figures.Period {
  const today = toStocktonDate(now);
  return { from: addDays(today, 1 - DAYS_SHOWN), today };
}

export const countDailyFigures: Sweep = {
  name: 'count daily figures',
  everySeconds: 900,
  run: ({ db, clock }) => figures.countFigures(db, getOverviewPeriod(clock.now()), clock.now()),
};

export async function readOverview({ db, clock, scheduler }: Context): Promise<Overview> {
  const now = clock.now();
  const period = getOverviewPeriod(now);
  const countedAt = await figures.findCountedAt(db, period.today);
  const isFresh = countedAt && Math.abs(now.getTime() - countedAt.getTime()) < MAX_AGE_MS;
  if (!isFresh) await scheduler.wake(countDailyFigures);
  return {
    openReports: await figures.countOpenReports(db),
    days: await figures.listFigures(db, period),
  };
}

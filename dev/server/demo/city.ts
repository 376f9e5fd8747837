// The demo city of `npm run dev`. Browser tests and screenshots can seed it too.

import { DAY_MS } from '@tuleruta/contract/calendar';
import { runDueWork } from '../due-work';
import {
  createDemoAccounts,
  createDemoCarpools,
  createDemoRoutes,
  type DemoAccounts,
  type DemoCarpools,
  type DemoRoutes,
} from './demo-accounts';
import type { DemoServer } from './demo-user';
import { HISTORY_DAYS, replayHistory, type RewindClock } from './history';
import { addRecentActivity } from './recent-activity';

export interface DemoCity extends DemoAccounts {
  routes: DemoRoutes;
  carpools: DemoCarpools;
}

/** Seeds four weeks of activity that end at the current time of `server.clock`. */
export async function seedDemoCity(server: DemoServer): Promise<DemoCity> {
  const { clock, context, outbox } = server;
  const clockOffsetMs = clock.now().getTime() - Date.now();
  const rewindClock: RewindClock = (ageMs) =>
    clock.set(new Date(Date.now() + clockOffsetMs - ageMs));

  rewindClock((HISTORY_DAYS + 1) * DAY_MS);
  const accounts = await createDemoAccounts(server);
  const routes = await createDemoRoutes(accounts);
  const carpools = await createDemoCarpools(server, accounts, routes);
  const city = { ...accounts, routes, carpools };

  await replayHistory(server, rewindClock, Object.values(carpools));
  await context.db.updateTable('notices').set({ seenAt: clock.now(), mailAt: null }).execute();
  await addRecentActivity({ ...city, server, rewindClock });

  rewindClock(0);
  await runDueWork(context);
  outbox.items.length = 0;
  return city;
}

// Replays the past weeks day by day, which gives drivers their points and staff their charts.

import { DAY_MS, toStocktonDate, getWeekday } from '@tuleruta/contract/calendar';
import { runDueWork } from '../due-work';
import type { Carpool, DemoServer } from './demo-user';
import { addCommute, readCommutes } from './residents';

/** Sets the server's clock to `ageMs` before the present. */
export type RewindClock = (ageMs: number) => void;

export const HISTORY_DAYS = 27;
const CARPOOLS_PER_SEARCH = 3;

async function completeRide({ driver, rider, request }: Carpool, date: string): Promise<void> {
  await driver.call('POST /api/routes/:id/completions', {
    params: { id: request.routeId },
    body: { date, riderIds: [rider.id] },
  });
}

async function searchMorningRides({ rider, request }: Carpool, weekday: number): Promise<void> {
  const { originLat, originLng, destLat, destLng } = request.route;
  const window = { days: [weekday], earliest: '05:00', latest: '08:00' };
  await rider.call('POST /api/routes/search', {
    body: { originLat, originLng, destLat, destLng, ...window },
  });
}

export async function replayHistory(
  server: DemoServer,
  rewindClock: RewindClock,
  initialCarpools: Carpool[],
): Promise<void> {
  const commutes = await readCommutes();
  const commutesPerDay = Math.ceil(commutes.length / HISTORY_DAYS);
  const carpools = [...initialCarpools];
  let previousDate = '';

  for (let ageDays = HISTORY_DAYS; ageDays > 0; ageDays--) {
    rewindClock(ageDays * DAY_MS);
    for (const commute of commutes.splice(0, commutesPerDay)) {
      const carpool = await addCommute(server, commute);
      if (carpool) carpools.push(carpool);
    }
    const date = toStocktonDate(server.clock.now());
    // Two steps can land on the 25-hour day on which daylight time ends.
    if (date === previousDate) continue;
    previousDate = date;

    const scheduled = carpools.filter(({ request }) => request.days.includes(getWeekday(date)));
    const searching = scheduled.filter((_, index) => (index + ageDays) % CARPOOLS_PER_SEARCH === 0);
    await Promise.all([
      ...scheduled.map((carpool) => completeRide(carpool, date)),
      ...searching.map((carpool) => searchMorningRides(carpool, getWeekday(date))),
    ]);
    await runDueWork(server.context);
  }
}

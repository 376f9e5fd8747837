import { beforeAll, beforeEach, expect, test } from 'vitest';
import { startDevServer } from '../../../dev/server/dev-server';
import { postRoute } from '../support/carpool';
import { setUpSharedWorld } from '../support/shared-world';
import { CheckedClient } from '../support/world';
import { searchPage } from './support';

const world = setUpSharedWorld();
let rider, route;

beforeAll(async () => {
  rider = await world.createUser();
  route = await postRoute(await world.createUser());
});
beforeEach(() => world.db.deleteFrom('searchCounts').execute());

async function readCounts() {
  await world.runDueWork();
  return world.db.selectFrom('searchCounts').selectAll().execute();
}

test("searches and empty searches are counted under Stockton's date", async () => {
  await world.setClock('2027-03-01T23:30:00-08:00');
  await searchPage(rider);
  await searchPage(rider, { days: [0] });
  expect(await readCounts()).toEqual([{ date: '2027-03-01', searches: 2, empty: 1 }]);
});

test('a later page is not counted as a search', async () => {
  const cursor = Buffer.from(JSON.stringify([false, 0, route.id])).toString('base64url');
  await searchPage(rider, { cursor });
  expect(await readCounts()).toEqual([]);
});

test('a second server adds its counts, even if it stops at once', async () => {
  const secondServer = await startDevServer({
    databaseUrl: world.databaseUrl,
    services: { clock: world.clock },
  });
  await searchPage(rider);
  await searchPage(new CheckedClient(secondServer.url, rider.token));
  await secondServer.stop();
  expect(await readCounts()).toMatchObject([{ searches: 2 }]);
});

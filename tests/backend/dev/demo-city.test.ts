import { beforeAll, expect, test } from 'vitest';
import { installDemoCity } from '../../../dev/server/demo/install';
import { DEMO_CONTACTS } from '../../../dev/server/demo/logins';
import { SEARCH } from '../support/carpool';
import { startWorld } from '../support/world';

let world;

beforeAll(async () => {
  world = await startWorld();
  world.clock.set(new Date());
  // Left over from an interrupted run.
  await world.person({ contact: DEMO_CONTACTS.rider });
  await installDemoCity(world.databaseUrl);
  return world.stop;
});

const listRouteIds = () => world.db.selectFrom('routes').select('id').orderBy('id').execute();

test('/dev/logins lists one account of each kind', async () => {
  expect((await world.nobody.send('GET /dev/logins')).body.items).toMatchObject([
    { kind: 'rider', contact: DEMO_CONTACTS.rider, displayName: 'Ana Torres' },
    { kind: 'driver' },
    { kind: 'proDriver' },
    { kind: 'staff' },
  ]);
});

test("the demo rider's search for a morning commute finds rides, Pro first", async () => {
  const rider = await world.signIn(DEMO_CONTACTS.rider);
  const { items } = await rider.call('POST /api/routes/search', { body: SEARCH });
  expect(items.length).toBeGreaterThanOrEqual(3);
  expect(items[0].driver.isPro).toBe(true);
});

test('the city is installed only once', async () => {
  const routeIds = await listRouteIds();
  await installDemoCity(world.databaseUrl);
  expect(await listRouteIds()).toEqual(routeIds);
});

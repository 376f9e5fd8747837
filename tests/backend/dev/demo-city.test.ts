import { beforeAll, expect, test } from 'vitest';
import { ApiClient } from '../../../dev/server/api-client';
import { installDemoCity } from '../../../dev/server/demo/install';
import { DEMO_CONTACTS } from '../../../dev/server/demo/logins';
import { SEARCH, postStoreEvent } from '../support/carpool';
import { startWorld } from '../support/world';

// Stepping back by 24 hours from here lands twice on November 7, which has 25 hours.
const NOW = new Date('2027-11-10T23:30:00-08:00');

let world;

beforeAll(async () => {
  world = await startWorld();
  world.clock.set(NOW);
  // Left over from an interrupted run.
  await world.createUser({ contact: DEMO_CONTACTS.rider });
  await installDemoCity(world.databaseUrl, NOW);
  return world.stop;
});

const listRouteIds = () => world.db.selectFrom('routes').select('id').orderBy('id').execute();

test('/dev/logins lists one account of each kind', async () => {
  expect((await world.anonymous.send('GET /dev/logins')).body.items).toMatchObject([
    { kind: 'rider', contact: DEMO_CONTACTS.rider, displayName: 'Ana Torres' },
    { kind: 'driver' },
    { kind: 'proDriver' },
    { kind: 'staff' },
  ]);
});

test("the demo rider's search for a morning commute finds rides", async () => {
  const rider = await world.signIn(DEMO_CONTACTS.rider);
  const { items } = await rider.call('POST /api/routes/search', { body: SEARCH });
  expect(items.length).toBeGreaterThanOrEqual(3);
});

test('a demo login works more often than the daily limit of codes', async () => {
  for (let loginCount = 0; loginCount < 11; loginCount++) {
    const { body } = await world.anonymous.send('POST /dev/logins', {
      body: { contact: DEMO_CONTACTS.driver },
    });
    const user = await new ApiClient(world.url, body.token).call('GET /api/me');
    expect(user.displayName).toBe('David Kim');
  }
});

test("the demo Pro driver's subscription can be expired", async () => {
  const driver = await world.signIn(DEMO_CONTACTS.proDriver);
  const { body } = await driver.send('GET /dev/store/receipt', { query: { userId: driver.id } });

  await postStoreEvent(driver, body.receipt, 'expire');

  expect(await driver.call('GET /api/me')).toMatchObject({ isPro: false, mustChooseRoutes: true });
});

test('the city is installed only once', async () => {
  const routeIds = await listRouteIds();
  await installDemoCity(world.databaseUrl, NOW);
  expect(await listRouteIds()).toEqual(routeIds);
});

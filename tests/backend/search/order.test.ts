import { PAGE_SIZE } from '@tuleruta/contract/limits';
import { beforeEach, describe, expect, test } from 'vitest';
import { offsetLatitude, postRoute, postStoreEvent, subscribe, TRIP } from '../support/carpool';
import { setUpSharedWorld } from '../support/shared-world';
import { clearSearchIndex, searchIds, searchPage } from './support';

const world = setUpSharedWorld();
let driver, rider;

beforeEach(async () => {
  await clearSearchIndex(world);
  [driver, rider] = await Promise.all([world.createUser(), world.createUser()]);
});

const postRouteAt = (poster, originKm, destKm = 0) =>
  postRoute(poster, {
    originLat: offsetLatitude(TRIP.originLat, originKm),
    destLat: offsetLatitude(TRIP.destLat, destKm),
  });

test('routes are ordered by the sum of both distances', async () => {
  const further = await postRouteAt(driver, 2, 2);
  const nearer = await postRouteAt(driver, 3.5, 0);
  expect(await searchIds(rider)).toEqual([nearer.id, further.id]);
});

describe('a Pro route', () => {
  let freeRoute, proRoute, receipt;

  beforeEach(async () => {
    freeRoute = await postRouteAt(await world.createUser(), 1);
    proRoute = await postRouteAt(driver, 4);
    receipt = await subscribe(driver);
  });

  test('comes first, with its badge, from the moment of purchase', async () => {
    expect((await searchPage(rider)).items).toMatchObject([
      { id: proRoute.id, driver: { isPro: true } },
      { id: freeRoute.id, driver: { isPro: false } },
    ]);
  });

  test('stays first after a cancellation, until the subscription expires', async () => {
    await postStoreEvent(driver, receipt, 'cancel');
    const { proExpiresAt } = await driver.call('GET /api/me');
    await world.setClock(new Date(Date.parse(proExpiresAt) - 60_000));
    expect(await searchIds(rider)).toEqual([proRoute.id, freeRoute.id]);
    await world.setClock(proExpiresAt);
    expect(await searchIds(rider)).toEqual([freeRoute.id, proRoute.id]);
  });

  test('loses its rank at once on a refund', async () => {
    await postStoreEvent(driver, receipt, 'refund');
    expect(await searchIds(rider)).toEqual([freeRoute.id, proRoute.id]);
  });
});

describe('paging', () => {
  async function postRoutes(routeCount) {
    await subscribe(driver);
    const ids = [];
    for (let index = 1; index <= routeCount; index++) {
      ids.push((await postRouteAt(driver, index / 10)).id);
    }
    return ids;
  }

  test('exactly one page of results has no cursor', async () => {
    await postRoutes(PAGE_SIZE);
    const { items, nextCursor } = await searchPage(rider);
    expect([items.length, nextCursor]).toEqual([PAGE_SIZE, null]);
  });

  test('a nearer route posted between pages causes no repeat', async () => {
    const ids = await postRoutes(PAGE_SIZE + 1);
    const { nextCursor } = await searchPage(rider);
    await postRouteAt(driver, 0);
    const { items } = await searchPage(rider, { cursor: nextCursor });
    expect(items.map(({ id }) => id)).toEqual(ids.slice(PAGE_SIZE));
  });

  test.each(['not a cursor', btoa('[true,1,"not an id"]')])('the cursor %s is refused', (cursor) =>
    expect(searchPage(rider, { cursor })).rejects.toMatchObject({
      code: 'INVALID_INPUT',
      fields: { cursor: 'INVALID' },
    }),
  );
});

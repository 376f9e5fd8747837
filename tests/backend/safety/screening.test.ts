import { test } from 'vitest';
import { expectFieldError } from '../support/assertions';
import { createAcceptedRequest, setPickup } from '../support/route-api';
import { setUpSharedWorld } from '../support/shared-world';

const SLUR = 'no wetbacks';
const world = setUpSharedWorld();

test("a car's description is screened", async () => {
  const driver = await world.createUser();
  const body = { car: { make: 'Ford', model: SLUR, color: 'negro' } };
  await expectFieldError(driver.call('PATCH /api/me', { body }), { 'car.model': 'OFFENSIVE' });
});

test('a pickup place is screened', async () => {
  const { driver, request } = await createAcceptedRequest(world);
  await expectFieldError(setPickup(driver, request, { place: SLUR, time: null }), {
    place: 'OFFENSIVE',
  });
});

test("a skip's reason is screened", async () => {
  const { driver, route } = await createAcceptedRequest(world);
  const input = { params: { id: route.id, date: '2027-03-02' }, body: { reason: SLUR } };
  await expectFieldError(driver.call('PUT /api/routes/:id/skips/:date', input), {
    reason: 'OFFENSIVE',
  });
});

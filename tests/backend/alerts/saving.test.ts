import { randomUUID } from 'node:crypto';
import { MAX_ALERTS } from '@tuleruta/contract/limits';
import { beforeEach, expect, test } from 'vitest';
import { SEARCH } from '../support/carpool';
import { setUpSharedWorld } from '../support/shared-world';
import { removeAlert, saveAlert } from './support';

const world = setUpSharedWorld();
let rider;

beforeEach(async () => {
  rider = await world.createUser();
});

const listAlerts = async (user) => (await user.call('GET /api/alerts')).items;

test('an alert keeps its search and labels', async () => {
  const fields = { days: [0, 6], earliest: '23:00', latest: '01:00', originLabel: 'Café' };
  await saveAlert(rider, fields);
  expect(await listAlerts(rider)).toMatchObject([{ ...SEARCH, ...fields }]);
});

test("a user's own alerts are listed, newest first", async () => {
  const older = await saveAlert(rider, { days: [1] });
  const newer = await saveAlert(rider, { days: [2] });
  await saveAlert(await world.createUser());
  expect(await listAlerts(rider)).toEqual([newer, older]);
});

test('simultaneous saves stop at the limit', async () => {
  const results = await Promise.allSettled(
    [0, 1, 2, 3, 4, 5, 6].map((day) => saveAlert(rider, { days: [day] })),
  );
  const codes = results.flatMap((result) => ('reason' in result ? [result.reason.code] : []));
  expect(codes).toEqual(['ALERT_LIMIT', 'ALERT_LIMIT']);
  expect(await listAlerts(rider)).toHaveLength(MAX_ALERTS);
});

test('saving the same search again returns the existing alert', async () => {
  const alert = await saveAlert(rider);
  expect(await saveAlert(rider)).toEqual(alert);
});

test('a repeated clientId returns the first alert', async () => {
  const clientId = randomUUID();
  const alert = await saveAlert(rider, { clientId });
  expect(await saveAlert(rider, { clientId, days: [2] })).toEqual(alert);
});

test('an alert outside the service area is refused', () =>
  expect(saveAlert(rider, { destLat: 38.58 })).rejects.toMatchObject({
    code: 'OUTSIDE_SERVICE_AREA',
  }));

test('a removed alert is no longer listed', async () => {
  await removeAlert(rider, await saveAlert(rider));
  expect(await listAlerts(rider)).toEqual([]);
});

test("another user's alert cannot be removed", async () => {
  const alert = await saveAlert(rider);
  await expect(removeAlert(await world.createUser(), alert)).rejects.toMatchObject({ status: 404 });
  expect(await listAlerts(rider)).toEqual([alert]);
});

import { postRoute, seatRider } from '../backend/support/carpool';
import { expect, test } from './support/fixtures';

test('a report from a route is sent to support and offers to block', async ({ world, openApp }) => {
  const driver = await world.createUser({ displayName: 'Rex' });
  const route = await postRoute(driver);
  const page = await openApp(await world.createUser(), `/route/${route.id}`);

  await page.getByRole('button', { name: 'Block or report' }).click();
  await expect(page.getByRole('button', { name: 'In danger? Call 911' })).toBeVisible();
  await page.getByRole('button', { name: /^Report this route/ }).click();
  await page.getByRole('radio', { name: 'Scam or overcharging' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText('Do you also want to block Rex?')).toBeVisible();
  await world.runDueWork();
  expect(world.outbox.items.map(({ to }) => to)).toEqual(['support@tuleruta.example']);
});

test('a block from a chat ends the seat', async ({ world, openApp }) => {
  const driver = await world.createUser({ displayName: 'Rex' });
  const rider = await world.createUser();
  const { conversationId } = await seatRider(driver, rider, await postRoute(driver));
  const page = await openApp(rider, `/chat/${conversationId}`);

  await page.getByRole('button', { name: 'Block or report' }).click();
  await page.getByRole('button', { name: /^Block Rex/ }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();

  await expect(page.getByText('Rex is blocked')).toBeVisible();
  const { items } = await rider.call('GET /api/requests', { query: { as: 'rider' } });
  expect(items).toMatchObject([{ status: 'cancelled' }]);
});

test('a block is undone in Settings', async ({ world, openApp }) => {
  const blocked = await world.createUser({ displayName: 'Rex' });
  const blocker = await world.createUser();
  await blocker.call('PUT /api/blocks/:userId', { params: { userId: blocked.id } });
  const page = await openApp(blocker, '/settings/blocks');

  await page.getByRole('button', { name: 'Unblock Rex' }).click();

  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
});

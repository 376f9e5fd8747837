import { transact } from '@tuleruta/backend/infrastructure/transaction';
import { notify } from '@tuleruta/backend/modules/notices/service';
import { postRoute, seatRider } from '../support/carpool';
import type { TestUser, World } from '../support/world';

/** Marta drives Luis, who has already seen that she accepted. */
export async function createNoticeFixture(world: World, riderFields = {}) {
  const driver = await world.createUser({ displayName: 'Marta' });
  const rider = await world.createUser({ displayName: 'Luis', ...riderFields });
  const route = await postRoute(driver);
  const request = await seatRider(driver, rider, route);
  await rider.call('POST /api/notices/request-updates/seen');
  await world.runDueWork();
  const base = { userId: rider.id, role: 'rider', actorId: driver.id, routeId: route.id };
  const notifyRider = (...notices) =>
    transact(world.context, (work) =>
      notify(
        work,
        notices.map((notice) => ({ ...base, ...notice })),
      ),
    );
  return { driver, rider, route, request, notifyRider };
}

export const allowPush = (user: TestUser, token = `phone-${user.id}`) =>
  user.call('PUT /api/me/push-token', { body: { token } });

export const setNotificationSettings = (user: TestUser, notifications) =>
  user.call('PATCH /api/me', { body: { notifications } });

export const listMailTo = (world: World, user: TestUser) =>
  world.outbox.items.filter(({ to }) => to === user.contact);

export const PAUSE = { kind: 'route_paused' };
export const REMINDER = {
  kind: 'ride_reminder',
  details: { date: '2027-03-01', time: '07:30', place: 'The library' },
};

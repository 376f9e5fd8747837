import { act, screen, waitFor } from '@testing-library/react-native';
import { addDays } from '@tuleruta/contract/calendar';
import { listRides, skipDate } from '../backend/rides/support';
import { editRoute, listNotices } from '../backend/support/route-api';
import {
  createDailyCarpool,
  createUser,
  enterText,
  pressControl,
  renderApp,
  setAppActive,
} from './support/app';

let pushHandler;
const push = {
  register: async () => 'device-token',
  onReceive(handler) {
    pushHandler = handler;
    return () => undefined;
  },
};
const tapPush = (data) =>
  act(async () => pushHandler({ wasTapped: true, data: { role: 'rider', ...data } }));

test('an open sheet does not cover the screen that a tapped push opens', async () => {
  const { rider } = await createDailyCarpool();
  await renderApp(rider, '/week', { push });
  await pressControl(/^Skip several days/);
  await screen.findByText('Skip these days');
  await tapPush({ kind: 'message', conversationId: rider.request.conversationId });
  await screen.findByLabelText('Message');
  expect(screen.queryByText('Skip these days', { includeHiddenElements: true })).toBeNull();
});

test('a tapped push asks before it discards a form', async () => {
  await renderApp(await createUser({ displayName: 'Luis' }), '/settings/car', { push });
  await enterText('Make', 'Toyota');
  await tapPush({ kind: 'request_accepted' });
  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

test('a push about a skip beyond two weeks leads with the skipped dates', async () => {
  const { driver, rider, route } = await createDailyCarpool();
  const date = addDays((await listRides(rider))[0].date, 30);
  await skipDate(driver, route, date);
  await renderApp(rider, `/week?date=${date}`);
  await screen.findByText('Skipped dates');
  const [, firstSection] = screen.getAllByRole('heading');
  expect(firstSection).toHaveTextContent('Skipped dates');
});

test('a notice that reaches the open bell in the background stays unseen', async () => {
  const { driver, rider, route } = await createDailyCarpool();
  const isSkipSeen = async () => (await listNotices(rider, 'ride_skipped'))[0].seen;
  await renderApp(rider, '/chats');
  await pressControl(/^Notifications/);
  await setAppActive(false);
  await skipDate(driver, route, (await listRides(rider))[1].date);
  await screen.findByText(/^Marta can.t drive/);
  expect(await isSkipSeen()).toBe(false);

  await setAppActive(true);
  await waitFor(async () => expect(await isSkipSeen()).toBe(true));
});

test('Home says that a route is paused until it is resumed', async () => {
  const { driver, rider, route } = await createDailyCarpool();
  await editRoute(driver, route, { status: 'paused' });
  await renderApp(rider);
  await screen.findByText(/^Marta paused the route/);
  await editRoute(driver, route, { status: 'active' });
  await waitFor(() => expect(screen.queryAllByText(/^Marta paused the route/).length).toBe(0));
});

test('Home shows a changed departure until the rider acknowledges it', async () => {
  const { driver, rider, route } = await createDailyCarpool();
  await editRoute(driver, route, { departTime: '06:00' });
  await renderApp(rider);
  await screen.findByText(/^Marta changed the route.*now 6:00\sAM/);

  await pressControl('Got it');

  await waitFor(() => expect(screen.queryAllByText(/^Marta changed the route/).length).toBe(0));
});

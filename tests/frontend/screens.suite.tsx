import { screen, waitFor } from '@testing-library/react-native';
import { routeFiles } from '@/root/route-files';
import { completeRide } from '../backend/rides/support';
import { CAR, postRoute, requestSeat, seatRider } from '../backend/support/carpool';
import { sendMessages } from '../backend/support/conversation';
import { createUser, renderApp, staff } from './support/app';
import { findNativeFaults } from './support/native-faults';

const SCREENS = [
  { file: '(tabs)/index', viewer: 'rider', expectedText: /Toyota Corolla/ },
  { file: '(tabs)/index', viewer: 'driver', expectedText: '1 of 2 free routes' },
  { file: '(tabs)/requests', viewer: 'rider', expectedText: 'Your seats' },
  { file: '(tabs)/requests', viewer: 'driver', expectedText: 'I start at eight' },
  { file: '(tabs)/chats', viewer: 'rider', expectedText: 'Good morning' },
  { file: '(tabs)/profile', viewer: 'driver', expectedText: 'Toyota Corolla' },
  { file: '+not-found', viewer: 'rider', expectedText: 'TuleRuta' },
  { file: 'chat/[id]', viewer: 'rider', expectedText: 'Good morning' },
  { file: 'history', viewer: 'driver', expectedText: 'Ana' },
  { file: 'keep-routes', viewer: 'driver', expectedText: /Airport/ },
  { file: 'pro', viewer: 'driver', expectedText: /Pro isn’t on sale/ },
  { file: 'route/[id]/edit', viewer: 'driver', expectedText: /Airport/ },
  { file: 'route/[id]/index', viewer: 'staff', expectedText: /Toyota Corolla/ },
  { file: 'route/[id]/riders', viewer: 'driver', expectedText: 'Ana' },
  { file: 'route/new', viewer: 'driver', expectedText: 'Save route' },
  { file: 'settings/blocks', viewer: 'rider', expectedText: 'Max' },
  { file: 'settings/car', viewer: 'driver', expectedText: /^Remove/ },
  { file: 'settings/contact', viewer: 'rider', expectedText: /^Send/ },
  { file: 'settings/index', viewer: 'rider', expectedText: /@example/ },
  { file: 'settings/notifications', viewer: 'rider', expectedText: 'Seat requests' },
  { file: 'settings/profile', viewer: 'rider', expectedText: '3/40' },
  { file: 'staff/[id]', viewer: 'staff', expectedText: 'Asked for a deposit' },
  { file: 'staff/index', viewer: 'staff', expectedText: 'Asked for a deposit' },
  { file: 'week', viewer: 'rider', expectedText: /Airport/ },
];

let viewers;
/** The value of `[id]`, by the first segment of the path. */
let ids;

beforeAll(async () => {
  const driver = await createUser({ displayName: 'Rosa', defaultRole: 'driver', car: CAR });
  const rider = await createUser({ displayName: 'Ana' });
  const { id: userId } = await createUser({ displayName: 'Max' });

  const route = await postRoute(driver);
  const { conversationId } = await seatRider(driver, rider, route);
  await requestSeat(await createUser({ displayName: 'Luis' }), route, {
    note: 'I start at eight',
  });
  await completeRide(driver, route, '2027-03-01', [rider]);
  await rider.call('POST /api/reports', {
    body: { userId, reason: 'scam', details: 'Asked for a deposit' },
  });
  await rider.call('PUT /api/blocks/:userId', { params: { userId } });
  await sendMessages(driver, conversationId, ['Good morning']);

  viewers = { driver, rider, staff };
  ids = { chat: conversationId, route: route.id, staff: userId };
});

const getPath = (file) =>
  `/${file.replace(/\(tabs\)\/|\/?index$/g, '').replace('[id]', ids[file.split('/')[0]])}`;

test('every screen file is listed', () => {
  const screenFiles = routeFiles
    .keys()
    .map((key) => key.replace(/^\.\/|\.tsx$/g, ''))
    .filter((file) => !file.endsWith('_layout'));

  expect(new Set(SCREENS.map(({ file }) => file))).toEqual(new Set(screenFiles));
});

test.each(SCREENS)('$file renders for the $viewer', async ({ file, viewer, expectedText }) => {
  await renderApp(viewers[viewer], getPath(file));

  await screen.findAllByText(expectedText);
  await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0));
  expect(findNativeFaults()).toEqual([]);
});

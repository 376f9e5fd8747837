import { screen } from '@testing-library/react-native';
import { postRoute, requestSeat } from '../backend/support/carpool';
import { getBodies, sendMessages } from '../backend/support/conversation';
import { createUser, pressControl, renderApp, staff } from './support/app';

const THREAT = 'I know where you work';
const FOLLOW_UP = 'Answer me';

async function createChatWithThreat() {
  const driver = await createUser({ displayName: 'Rex' });
  const rider = await createUser({ displayName: 'Ana' });
  const { conversationId } = await requestSeat(rider, await postRoute(driver));
  await sendMessages(driver, conversationId, [THREAT, FOLLOW_UP]);
  return { userId: driver.id, rider, path: `/chat/${conversationId}` };
}

async function sendReport() {
  await pressControl('Harassment or threats', 'radio');
  await pressControl('Send report');
  await screen.findByText('Report sent');
}

async function getReportedBodies(userId) {
  const { items } = await staff.call('GET /api/staff/reports', { query: { userId } });
  return getBodies(items[0].evidence.messages);
}

test('a report from a chat gives staff the latest received messages', async () => {
  const { userId, rider, path } = await createChatWithThreat();
  await renderApp(rider, path);
  await screen.findByText(THREAT);

  await pressControl('Block or report');
  await pressControl(/^Report Rex/);
  await sendReport();

  expect(await getReportedBodies(userId)).toEqual([THREAT, FOLLOW_UP]);
});

test('a report of one message gives staff no later message', async () => {
  const { userId, rider, path } = await createChatWithThreat();
  await renderApp(rider, path);

  await pressControl(new RegExp(`^Rex: ${THREAT}`));
  await pressControl('Report this message');
  await sendReport();

  expect(await getReportedBodies(userId)).toEqual([THREAT]);
});

test('a person who is already blocked cannot be blocked again', async () => {
  const { userId, rider, path } = await createChatWithThreat();
  await rider.call('PUT /api/blocks/:userId', { params: { userId } });
  await renderApp(rider, path);

  await pressControl('Block or report');

  await screen.findByText(/^You blocked Rex/);
  expect(screen.queryByText('Block Rex')).toBeNull();
});

test('Profile shows staff the number of open reports', async () => {
  const { userId, rider } = await createChatWithThreat();
  await rider.call('POST /api/reports', { body: { userId, reason: 'harassment' } });

  await renderApp(staff, '/profile');

  expect(await screen.findByText(/^[1-9]\d* open reports?$/)).toBeOnTheScreen();
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import * as chatSync from '@/services/chat/chat-sync';
import { ReconnectingSocket } from '@/services/socket/reconnecting-socket';
import { SocketClient } from '../../dev/server/socket-client';
import { postRoute, requestSeat } from '../backend/support/carpool';
import { getAllMessages, getConversation } from '../backend/support/conversation';
import { createUser, enterText, pressControl, renderApp, setAppActive } from './support/app';
import { failRequests, holdRequests } from './support/request-faults';

let driverSocket;

afterEach(() => driverSocket.close());

/** Renders the app as Luis, who has requested a seat from Marta. `getPath` gets the chat's id. */
async function renderRiderApp(profile = {}, getPath = (id) => `/chat/${id}`) {
  const driver = await createUser({ displayName: 'Marta' });
  const rider = await createUser({ displayName: 'Luis', ...profile });
  const { conversationId: id } = await requestSeat(rider, await postRoute(driver));
  driverSocket = await SocketClient.connect(driver);
  await renderApp(rider, getPath(id));
  return { id, driver, rider };
}

test('a typed message is sent, and then seen', async () => {
  const { id, driver } = await renderRiderApp();
  await enterText('Message', '  By the library\n');
  await pressControl('Send');
  await screen.findByText('Sent');
  expect(await getAllMessages(driver, id)).toMatchObject([{ body: 'By the library' }]);

  driverSocket.sendFrame({ type: 'read', conversationId: id });
  expect(await screen.findByText('Seen')).toBeOnTheScreen();
});

test('the thread list shows a new message, and opens its chat', async () => {
  const { id } = await renderRiderApp({}, () => '/chats');
  await act(() => driverSocket.sendMessage(id, 'Good morning'));
  await pressControl(/1 unread message, Good morning/);
  expect(await screen.findByRole('button', { name: /^Marta: Good morning/ })).toBeOnTheScreen();
});

test('a message sent before the history has loaded is shown', async () => {
  holdRequests('GET /api/conversations/:id/messages');
  const { id } = await renderRiderApp({}, () => '/chats');
  await act(() => driverSocket.sendMessage(id, 'Good morning'));
  await pressControl(/Good morning/);

  await pressControl('On my way');

  expect(await screen.findByRole('button', { name: /^You: On my way/ })).toBeOnTheScreen();
});

describe('when a gap in the history fails to load', () => {
  /** Sends "On my way" after a missed frame. Returns a function that ends the failure. */
  async function sendAfterGap() {
    const { id } = await renderRiderApp();
    await act(() => driverSocket.sendMessage(id, 'Good morning'));
    await waitFor(() => expect(driverSocket.getFrames('read')).toHaveLength(1));
    const restoreRequests = failRequests('GET /api/conversations/:id/messages');
    jest.spyOn(chatSync, 'syncHistory').mockResolvedValue();
    const receiveMessage = jest.spyOn(chatSync, 'receiveMessage').mockResolvedValueOnce();
    await act(() => driverSocket.sendMessage(id, 'Meet me at the bank'));
    await waitFor(() => expect(receiveMessage).toHaveBeenCalledTimes(1));

    await pressControl('On my way');
    await waitFor(() => expect(receiveMessage).toHaveBeenCalledTimes(2));
    await act(() => Promise.all(receiveMessage.mock.results.map(({ value }) => value)));
    return restoreRequests;
  }

  test('the sent message stays in the chat', async () => {
    await sendAfterGap();

    expect(screen.getByRole('button', { name: /^You: On my way/ })).toBeOnTheScreen();
  });

  test('a retry shows the missing message', async () => {
    const restoreRequests = await sendAfterGap();
    const retryButton = await screen.findByRole('button', { name: 'Refresh', busy: false });

    restoreRequests();
    await act(async () => fireEvent.press(retryButton));

    expect(await screen.findByRole('button', { name: /^Marta: Meet me/ })).toBeOnTheScreen();
  });
});

test('a queued message that is deleted is never delivered', async () => {
  const { id, driver } = await renderRiderApp();
  const sendFrame = jest.spyOn(ReconnectingSocket.prototype, 'sendFrame').mockReturnValue();
  await pressControl('On my way');
  await pressControl(/^You: On my way/);
  await pressControl('Delete');

  sendFrame.mockRestore();
  await pressControl('Thank you');
  await screen.findByText('Sent');

  expect(await getAllMessages(driver, id)).toMatchObject([{ body: 'Thank you' }]);
});

test("the thread list hides a blocked person's last message", async () => {
  const { id, driver, rider } = await renderRiderApp({}, () => '/chats');
  await act(() => driverSocket.sendMessage(id, 'Answer me'));
  await screen.findByText('Answer me');

  await rider.call('PUT /api/blocks/:userId', { params: { userId: driver.id } });

  await screen.findByText('Chat closed');
  expect(screen.queryByText('Answer me')).toBeNull();
});

test("a quick reply is shown in the reader's language", async () => {
  const { id } = await renderRiderApp({ language: 'es' });
  await act(() => driverSocket.sendMessage(id, 'On my way', { quickReply: 'onMyWay' }));
  expect(await screen.findByRole('button', { name: /^Marta: Voy en camino/ })).toBeOnTheScreen();
});

test('a quick reply is sent as a key beside its text', async () => {
  const { id, driver } = await renderRiderApp({ language: 'es' });
  await pressControl('Ya llegué');
  await screen.findByText('Enviado');
  expect(await getAllMessages(driver, id)).toMatchObject([
    { body: 'Ya llegué', quickReply: 'imHere' },
  ]);
});

test('an over-long message cannot be sent, and keeps its text', async () => {
  await renderRiderApp();
  await enterText('Message', '🚗'.repeat(1001));
  expect(screen.getByText('This is too long.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('🚗'.repeat(1001));
});

test('blocking from the header replaces the composer with a notice', async () => {
  await renderRiderApp();
  await pressControl('Block or report');
  await pressControl(/Block Marta/);
  await pressControl('Block');
  await screen.findByText(/This chat is closed/);
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('a message that arrives in the background is read only on return', async () => {
  const { id, driver } = await renderRiderApp();
  await screen.findByLabelText('Message');
  await setAppActive(false);
  await act(() => driverSocket.sendMessage(id, 'Good morning'));
  await screen.findByText('Good morning');
  expect(await act(() => getConversation(driver, id))).toMatchObject({ unreadRider: 1 });

  await setAppActive(true);
  await waitFor(() => expect(driverSocket.getFrames('read')).toMatchObject([{ seq: 1 }]));
});

test('a socket that was closed in the background reconnects, and the chat catches up', async () => {
  const send = jest.spyOn(WebSocket.prototype, 'send');
  const { id, rider } = await renderRiderApp();
  await pressControl('Yes');
  await screen.findByText('Sent');
  const appSocket =
    send.mock.contexts[send.mock.calls.findIndex(([data]) => data.includes(rider.token))];

  await setAppActive(false);
  appSocket.terminate();
  await act(() => driverSocket.sendMessage(id, 'While you were away'));
  await setAppActive(true);

  expect(await screen.findByText('While you were away')).toBeOnTheScreen();
  await waitFor(() => expect(driverSocket.getFrames('read')).toMatchObject([{ seq: 2 }]));
});

test('the latest message stays in view when the keyboard shrinks the list', async () => {
  const { id } = await renderRiderApp();
  await act(() => driverSocket.sendMessage(id, 'Good morning'));
  await screen.findByRole('button', { name: /^Marta: Good morning/ });
  const scrollToEnd = jest.spyOn(FlatList.prototype, 'scrollToEnd');

  fireEvent(screen.getByTestId('message-list'), 'layout');

  expect(scrollToEnd).toHaveBeenCalled();
});

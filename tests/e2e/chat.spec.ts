import type { Page } from '@playwright/test';
import { DAY_MS } from '@tuleruta/contract/calendar';
import {
  createBodies,
  createConversation,
  getAllMessages,
  getBodies,
  sendMessages,
} from '../backend/support/conversation';
import { getBubble, getComposer, sendChatMessage } from './support/chat-steps';
import { expect, test } from './support/fixtures';
import { disconnectFromServer, setOffline, waitUntilStored } from './support/offline-steps';

test('acceptance check 8: a message sent offline shows "Sending", then is delivered once', async ({
  world,
  openApp,
}) => {
  const { id, driver, rider } = await createConversation(world);
  const riderPage = await openApp(rider, `/chat/${id}`);
  const driverPage = await openApp(driver, `/chat/${id}`);
  await expect(getComposer(riderPage)).toBeVisible();

  await setOffline(riderPage, true);
  await expect(riderPage.getByRole('status').filter({ hasText: 'offline' })).toBeVisible();
  await sendChatMessage(riderPage, 'By the library');
  await expect(getBubble(riderPage, 'You', 'By the library')).toContainText('Sending');
  expect(await getAllMessages(driver, id)).toEqual([]);

  await setOffline(riderPage, false);
  await expect(getBubble(riderPage, 'You', 'By the library')).toContainText('Seen');
  await expect(getBubble(driverPage, 'Luis', 'By the library')).toHaveCount(1);
  expect(getBodies(await getAllMessages(driver, id))).toEqual(['By the library']);
});

test('acceptance check 8: the outbox survives a reload while the server is unreachable', async ({
  world,
  openApp,
}) => {
  const { id, driver, rider } = await createConversation(world);
  const riderPage = await openApp(rider, `/chat/${id}`);
  const driverPage = await openApp(driver, `/chat/${id}`);
  await sendChatMessage(driverPage, 'Where shall we meet?');
  // The thread list's preview has the same text, and can be stored before the history.
  await waitUntilStored(riderPage, /"messages":\[[^\]]*Where shall we meet/);

  const server = await disconnectFromServer(riderPage);
  await sendChatMessage(riderPage, 'By the library');
  await sendChatMessage(riderPage, 'At 7:25');
  await riderPage.reload();
  await expect(getBubble(riderPage, 'Marta', 'Where shall we meet?')).toBeVisible();
  await expect(getBubble(riderPage, 'You', 'By the library')).toContainText('Sending');
  await sendMessages(driver, id, ['Are you there?']);

  server.reconnect();
  await expect(getBubble(riderPage, 'You', 'At 7:25')).toContainText('Seen');
  await expect(getBubble(riderPage, 'Marta', 'Are you there?')).toBeVisible();
  await expect(getBubble(driverPage, 'Luis', 'By the library')).toHaveCount(1);
  expect(getBodies(await getAllMessages(driver, id))).toEqual([
    'Where shall we meet?',
    'Are you there?',
    'By the library',
    'At 7:25',
  ]);
});

test('a thread that was never opened can be read offline', async ({ world, openApp }) => {
  const { id, driver, rider } = await createConversation(world);
  await sendMessages(driver, id, ['By the library', 'At 7:25']);
  const page = await openApp(rider);
  await waitUntilStored(page, 'By the library');

  await disconnectFromServer(page);
  await page.getByRole('tab', { name: 'Chat' }).click();
  await page.getByRole('button', { name: /^Marta, Driver/ }).click();
  await expect(getBubble(page, 'Marta', 'By the library')).toBeVisible();
});

test('unread counts update live, and clear once the thread is read', async ({ world, openApp }) => {
  const { id, driver, rider } = await createConversation(world);
  const page = await openApp(rider, '/chats');
  await expect(page.getByText('No messages yet')).toBeVisible();

  await sendMessages(driver, id, ['Good morning', 'By the library?']);
  await expect(page.getByRole('tab', { name: 'Chat, 2 new' })).toBeVisible();
  await page.getByRole('button', { name: '2 unread messages, By the library?' }).click();
  await expect(getBubble(page, 'Marta', 'Good morning')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();
});

test('days and times are Stockton’s', async ({ world, openApp }) => {
  const { id, driver, rider } = await createConversation(world);
  for (const [sender, body] of [
    [driver, 'first'],
    [rider, 'second'],
    [driver, 'third'],
  ]) {
    await world.advanceClock(DAY_MS);
    await sendMessages(sender, id, [body]);
  }
  const page = await openApp(rider, `/chat/${id}`);

  for (const name of ['Tuesday, March 2', 'Yesterday', 'Today']) {
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }
  await expect(getBubble(page, 'Marta', 'third')).toContainText(/6:0\d\sAM/);
});

test('a refused message keeps its text, and Retry delivers it later', async ({
  world,
  openApp,
}) => {
  const { id, driver, rider } = await createConversation(world);
  await sendMessages(driver, id, ['Good morning']);
  const page = await openApp(rider, `/chat/${id}`);
  await waitUntilStored(page, 'Good morning');
  const server = await disconnectFromServer(page);
  await sendChatMessage(page, 'By the library');

  await driver.call('PUT /api/blocks/:userId', { params: { userId: rider.id } });
  server.reconnect();
  await expect(getBubble(page, 'You', 'By the library')).toContainText('Failed');
  await expect(getComposer(page)).toBeHidden();

  await driver.call('DELETE /api/blocks/:userId', { params: { userId: rider.id } });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(getBubble(page, 'You', 'By the library')).toContainText('Sent');
});

test('an open thread is anonymized when the other party deletes their account', async ({
  world,
  openApp,
}) => {
  const { id, driver, rider } = await createConversation(world);
  await sendMessages(driver, id, ['Call 209-555-0142', 'Thanks']);
  const page = await openApp(rider, `/chat/${id}`);
  await expect(getBubble(page, 'Marta', 'Call 209-555-0142')).toBeVisible();

  await driver.call('DELETE /api/me');
  await expect(getBubble(page, 'Deleted user', 'Call •••')).toBeVisible();
  await expect(page.getByText('This chat is closed.')).toBeVisible();
});

test('a message that reuses a sequence number after a database restore is shown', async ({
  world,
  openApp,
}) => {
  const { id, driver, rider } = await createConversation(world);
  await sendMessages(driver, id, ['In the backup', 'After the backup']);
  const page = await openApp(rider, `/chat/${id}`);
  await expect(getBubble(page, 'Marta', 'After the backup')).toBeVisible();

  await world.context.pool.query(
    'DELETE FROM messages WHERE seq = 2; UPDATE conversations SET last_seq = 1',
  );
  await sendMessages(driver, id, ['After the restore']);
  await expect(getBubble(page, 'Marta', 'After the restore')).toBeVisible();
});

test.describe('a long thread', () => {
  async function openLongThread(world, openApp, messageCount) {
    const conversation = await createConversation(world);
    await sendMessages(conversation.driver, conversation.id, createBodies(messageCount));
    const page = await openApp(conversation.rider, `/chat/${conversation.id}`);
    await expect(getBubble(page, 'Marta', `message ${messageCount}`)).toBeInViewport({ ratio: 1 });
    return { ...conversation, page };
  }

  const scrollUpTo = (page: Page, text: string) =>
    expect(async () => {
      await page.mouse.move(195, 400);
      await page.mouse.wheel(0, -500);
      await expect(getBubble(page, 'Marta', text)).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });

  test('pages back to its first message, and renders only the rows near the screen', async ({
    world,
    openApp,
  }) => {
    const { page } = await openLongThread(world, openApp, 130);
    await scrollUpTo(page, 'message 1');
    expect(await page.getByRole('button', { name: /^Marta: / }).count()).toBeLessThan(50);
  });

  test('is traversed in message order by the Tab key', async ({ world, openApp }) => {
    const { page } = await openLongThread(world, openApp, 30);
    await scrollUpTo(page, 'message 1');
    await getBubble(page, 'Marta', 'message 1').focus();

    for (const body of createBodies(10).slice(1)) {
      await page.keyboard.press('Tab');
      await expect(getBubble(page, 'Marta', body)).toBeFocused();
    }
  });

  test('keeps its position when a message arrives, and offers to go to it', async ({
    world,
    openApp,
  }) => {
    const { id, driver, page } = await openLongThread(world, openApp, 30);
    await scrollUpTo(page, 'message 1');
    await sendMessages(driver, id, ['I am outside']);

    const latestButton = page.getByRole('button', { name: 'Go to the latest' });
    await expect(latestButton).toContainText('1');
    await expect(getBubble(page, 'Marta', 'message 1')).toBeInViewport();
    await latestButton.click();
    await expect(getBubble(page, 'Marta', 'I am outside')).toBeInViewport({ ratio: 1 });
  });

  test('keeps its last message in view when the window shrinks, as under a keyboard', async ({
    world,
    openApp,
  }) => {
    const { page } = await openLongThread(world, openApp, 30);
    await page.setViewportSize({ width: 390, height: 480 });
    await expect(getComposer(page)).toBeInViewport();
    await expect(getBubble(page, 'Marta', 'message 30')).toBeInViewport({ ratio: 1 });
  });

  test('catches up on a gap longer than a page', async ({ world, openApp }) => {
    const { id, driver, page } = await openLongThread(world, openApp, 30);
    await waitUntilStored(page, 'message 29');
    const server = await disconnectFromServer(page);
    await sendMessages(driver, id, createBodies(60, 'missed'));

    server.reconnect();
    await expect(getBubble(page, 'Marta', 'missed 60')).toBeInViewport();
    await scrollUpTo(page, 'message 1');
  });
});

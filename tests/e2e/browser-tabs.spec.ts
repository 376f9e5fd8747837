import type { Page } from '@playwright/test';
import { createConversation, getAllMessages, getBodies } from '../backend/support/conversation';
import { pressAndConfirm } from './support/account-steps';
import { getBubble, sendChatMessage } from './support/chat-steps';
import { expect, test } from './support/fixtures';
import { disconnectFromServer, readStorage, waitUntilStored } from './support/offline-steps';

async function openSecondTab(firstTab: Page, path: string) {
  const tab = await firstTab.context().newPage();
  await tab.goto(path);
  return tab;
}

test('messages written offline in two tabs are all delivered, in order', async ({
  world,
  openApp,
}) => {
  const { id, driver, rider } = await createConversation(world);
  const firstTab = await openApp(rider, `/chat/${id}`);
  await waitUntilStored(firstTab, 'otherReadSeq');
  const secondTab = await openSecondTab(firstTab, `/chat/${id}`);
  const server = await disconnectFromServer(firstTab);
  await disconnectFromServer(secondTab);

  await sendChatMessage(secondTab, 'By the library');
  await getBubble(firstTab, 'You', 'By the library').waitFor();
  await sendChatMessage(firstTab, 'At 7:25');
  await secondTab.close();
  server.reconnect();

  await expect
    .poll(async () => getBodies(await getAllMessages(driver, id)))
    .toEqual(['By the library', 'At 7:25']);
});

test('a sign-out in one tab ends the other, and leaves no account data', async ({
  world,
  openApp,
}) => {
  const { rider } = await createConversation(world);
  const firstTab = await openApp(rider, '/chats');
  await waitUntilStored(firstTab, 'Marta');

  await pressAndConfirm(await openSecondTab(firstTab, '/settings'), 'Sign out');

  await expect(firstTab.getByRole('button', { name: 'Send code' })).toBeVisible();
  expect(await readStorage(firstTab)).not.toMatch(/Marta|Luis/);
});

import type { Page } from '@playwright/test';

export const getComposer = (page: Page) =>
  page.getByRole('textbox', { name: /^(Message|Mensaje)$/ });

export async function sendChatMessage(page: Page, text: string) {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: /^(Send|Enviar)$/ }).click();
}

/** A bubble's name is "Sender: text, time" and, for the user's own, its status. */
export const getBubble = (page: Page, sender: string, text: string) =>
  page.getByRole('button', { name: `${sender}: ${text},` });

import type { Page } from '@tuleruta/contract/schemas/fields';
import { callDevRoute } from './dev-api';

export interface SentCode {
  to: string;
  code: string;
}

/** Newest first. */
export async function fetchSentCodes(): Promise<SentCode[]> {
  const { items } = await callDevRoute<Page<{ to: string; text: string }>>('/dev/outbox');
  return items.flatMap(({ to, text }) => {
    const code = /^\d{6}\b/.exec(text)?.[0];
    return code ? [{ to, code }] : [];
  });
}

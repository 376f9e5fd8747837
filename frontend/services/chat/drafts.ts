// Text left in a conversation's composer. Stored on the device.

import { createAccountStore } from '../storage/persisted-store';

const useDraftStore = createAccountStore<Record<string, string | undefined>>('chat-drafts', {});

export const useDraft = (conversationId: string): string =>
  useDraftStore((drafts) => drafts[conversationId] ?? '');

export function setDraft(conversationId: string, text: string): void {
  useDraftStore.setState({ [conversationId]: text || undefined });
}

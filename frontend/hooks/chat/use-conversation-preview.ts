import type { Conversation } from '@tuleruta/contract/schemas/chat';
import { useTranslation } from 'react-i18next';
import { buildChatItems, getUnreadCount } from '@/services/chat/chat-items';
import { useDraft } from '@/services/chat/drafts';
import { useOutboxStore } from '@/services/chat/outbox';
import { useMessageText } from './use-message-text';

/** The line that sums up a thread. An unsent message takes priority, so that it is not overlooked. */
export function useConversationPreview(conversation: Conversation): {
  text: string;
  hasFailed: boolean;
} {
  const { t } = useTranslation();
  const { id, lastMessage, readOnly } = conversation;
  const draft = useDraft(id).trim();
  const outbox = useOutboxStore((state) => state.messages);
  const items = buildChatItems(conversation, lastMessage ? [lastMessage] : [], outbox);
  const item = items.find(({ status }) => status === 'failed') ?? items.at(-1);
  const text = useMessageText(item);

  function getPreviewText(): string {
    if (item?.status === 'failed' || item?.status === 'sending')
      return `${t(`chat.status.${item.status}`)}: ${text}`;
    // After a block, the last message may be the abuse that led to it.
    if (readOnly) return t('chat.list.closed');
    if (draft && getUnreadCount(conversation) === 0) return t('chat.list.draft', { text: draft });
    if (!item) return t('chat.list.noMessages');
    return item.status === 'received' ? text : t('chat.list.ownMessage', { text });
  }

  return { text: getPreviewText().replace(/\s+/g, ' '), hasFailed: item?.status === 'failed' };
}

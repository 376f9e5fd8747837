import { QUICK_REPLIES } from '@tuleruta/contract/quick-replies';
import type { Message } from '@tuleruta/contract/schemas/chat';
import { useTranslation } from 'react-i18next';

/** A quick reply is shown in the reader's language. One from a newer app falls back on its text. */
export function useMessageText(message: Pick<Message, 'body' | 'quickReply'> | undefined): string {
  const { t } = useTranslation();
  if (!message) return '';
  const { body, quickReply } = message;
  return quickReply && QUICK_REPLIES.includes(quickReply)
    ? t(`chat.quickReplies.${quickReply}`)
    : body;
}

import { toFieldProblem } from '@tuleruta/contract/errors';
import type { QuickReply } from '@tuleruta/contract/quick-replies';
import { messageBody } from '@tuleruta/contract/schemas/chat';
import { useTranslation } from 'react-i18next';
import { setDraft, useDraft } from '@/services/chat/drafts';
import { enqueueMessage } from '@/services/chat/outbox';

interface ComposerState {
  text: string;
  error: string | undefined;
  canSend: boolean;
  setText(text: string): void;
  sendText(): void;
  sendQuickReply(quickReply: QuickReply): void;
}

export function useComposer(conversationId: string): ComposerState {
  const { t } = useTranslation();
  const text = useDraft(conversationId);
  const parsed = messageBody.safeParse(text);
  const problem = parsed.error && toFieldProblem(parsed.error.issues[0]?.message);

  return {
    text,
    error: problem && problem !== 'REQUIRED' ? t(`problems.${problem}`) : undefined,
    canSend: parsed.success,
    setText: (newText) => setDraft(conversationId, newText),
    sendText() {
      if (!parsed.success) return;
      enqueueMessage({ conversationId, body: parsed.data, quickReply: null });
      setDraft(conversationId, '');
    },
    sendQuickReply: (quickReply) =>
      enqueueMessage({ conversationId, body: t(`chat.quickReplies.${quickReply}`), quickReply }),
  };
}

import type { Person } from '@tuleruta/contract/schemas/users';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafetySheet } from '@/components/safety/safety-sheet';
import { AppText } from '@/components/shared/app-text';
import { BottomSheet } from '@/components/shared/bottom-sheet';
import { MenuGroup } from '@/components/shared/menu-group';
import { MenuRow } from '@/components/shared/menu-row';
import { useMessageText } from '@/hooks/chat/use-message-text';
import type { ChatItem } from '@/services/chat/chat-items';
import { removeMessages } from '@/services/chat/outbox';
import { showToast } from '@/services/toast';

interface MessageActionsSheetProps {
  item: ChatItem;
  other: Person | null;
  onClose: () => void;
}

export function MessageActionsSheet({ item, other, onClose }: MessageActionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const text = useMessageText(item);
  const [isReporting, setIsReporting] = useState(false);

  async function copyText(): Promise<void> {
    const isCopied = await setStringAsync(text);
    onClose();
    if (isCopied) showToast(t('chat.actions.copied'));
  }

  function deleteMessage(): void {
    removeMessages([item.clientId]);
    onClose();
  }

  return (
    <BottomSheet title={t('chat.actions.title')} onClose={onClose}>
      <AppText color="muted" numberOfLines={3}>
        {text}
      </AppText>
      <MenuGroup>
        <MenuRow icon="copy-outline" label={t('chat.actions.copy')} onPress={copyText} />
        {(item.status === 'sending' || item.status === 'failed') && (
          <MenuRow
            icon="trash-outline"
            label={t('chat.actions.delete')}
            destructive
            onPress={deleteMessage}
          />
        )}
        {item.status === 'received' && other && (
          <MenuRow
            icon="flag-outline"
            label={t('chat.actions.report')}
            destructive
            onPress={() => setIsReporting(true)}
          />
        )}
      </MenuGroup>
      {isReporting && other && (
        <SafetySheet person={other} message={item} initialStep="report" onClose={onClose} />
      )}
    </BottomSheet>
  );
}

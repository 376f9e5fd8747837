import type { Conversation, Message } from '@tuleruta/contract/schemas/chat';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafetyButton } from '@/components/safety/safety-button';
import { SafetySheet } from '@/components/safety/safety-sheet';
import { TopBar } from '@/components/shared/top-bar';
import { isOwnMessage } from '@/services/chat/chat-items';
import { getCachedMessages } from '@/services/chat/history';
import { formatShortTrip } from '@/utils/format-short-trip';

export function ChatHeader({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const [isSafetyOpen, setIsSafetyOpen] = useState(false);
  const [latestMessage, setLatestMessage] = useState<Message>();
  const { other, route } = conversation;

  // Read once, so that a message arriving during a report does not replace the evidence.
  function openSafetySheet(): void {
    const messages = getCachedMessages(conversation.id);
    setLatestMessage(messages.findLast((message) => !isOwnMessage(message, conversation)));
    setIsSafetyOpen(true);
  }

  return (
    <>
      <TopBar
        title={other?.displayName ?? t('common.deletedUser')}
        subtitle={formatShortTrip(route)}
        actions={other && <SafetyButton variant="header" onPress={openSafetySheet} />}
      />
      {isSafetyOpen && other && (
        <SafetySheet
          person={other}
          message={latestMessage}
          onClose={() => setIsSafetyOpen(false)}
        />
      )}
    </>
  );
}

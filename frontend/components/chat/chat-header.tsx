import type { Conversation } from '@tuleruta/contract/schemas/chat';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafetyButton } from '@/components/safety/safety-button';
import { SafetySheet } from '@/components/safety/safety-sheet';
import { TopBar } from '@/components/shared/top-bar';
import { formatShortTrip } from '@/utils/format-short-trip';

export function ChatHeader({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const [isSafetyOpen, setIsSafetyOpen] = useState(false);
  const { other, route } = conversation;
  return (
    <>
      <TopBar
        title={other?.displayName ?? t('common.deletedUser')}
        subtitle={formatShortTrip(route)}
        actions={other && <SafetyButton variant="header" onPress={() => setIsSafetyOpen(true)} />}
      />
      {isSafetyOpen && other && (
        <SafetySheet person={other} onClose={() => setIsSafetyOpen(false)} />
      )}
    </>
  );
}

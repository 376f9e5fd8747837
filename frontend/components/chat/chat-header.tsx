import type { Conversation } from '@tuleruta/contract/schemas/chat';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TopBar } from '@/components/shared/top-bar';
import { formatShortTrip } from '@/utils/format-short-trip';

export function ChatHeader({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const { other, route } = conversation;
  return (
    <>
      <TopBar
        title={other?.displayName ?? t('common.deletedUser')}
        subtitle={formatShortTrip(route)}
      />
    </>
  );
}

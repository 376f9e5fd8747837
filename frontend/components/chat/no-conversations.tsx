import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/button';
import { EmptyState } from '@/components/shared/empty-state';
import { useRole } from '@/services/session';

export function NoConversations(): ReactNode {
  const { t } = useTranslation();
  const role = useRole();
  return (
    <EmptyState
      subject="chat"
      title={t('chat.list.emptyTitle')}
      message={t(`chat.list.emptyBody.${role}`)}
    >
      <Button label={t(`chat.list.emptyAction.${role}`)} onPress={() => router.navigate('/')} />
    </EmptyState>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/shared/icon-button';

interface ChatButtonProps {
  conversationId: string;
  name: string;
}

export function ChatButton({ conversationId, name }: ChatButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="tinted"
      icon="chatbubble-outline"
      label={t('rides.message', { name })}
      onPress={() => router.push(`/chat/${conversationId}`)}
    />
  );
}

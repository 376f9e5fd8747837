import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/button';

interface MessageButtonProps {
  /** Null once the rider has deleted their account, which hides the button. */
  conversationId: string | null;
  isPrimary?: boolean;
}

export function MessageButton({ conversationId, isPrimary }: MessageButtonProps): ReactNode {
  const { t } = useTranslation();
  if (!conversationId) return null;
  return (
    <Button
      compact
      variant={isPrimary ? 'primary' : 'outlined'}
      icon={isPrimary ? 'chatbubble-outline' : undefined}
      label={t('requests.message')}
      onPress={() => router.navigate(`/chat/${conversationId}`)}
    />
  );
}

import type { Conversation } from '@tuleruta/contract/schemas/chat';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/button';

export function ViewRouteButton({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const { routeId, role, readOnly } = conversation;
  if (readOnly) return null;
  return (
    <Button
      variant="text"
      icon="map-outline"
      label={t('chat.viewRoute')}
      onPress={() =>
        router.navigate(role === 'driver' ? `/route/${routeId}/riders` : `/route/${routeId}`)
      }
    />
  );
}

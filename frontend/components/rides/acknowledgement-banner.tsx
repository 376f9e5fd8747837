import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';

interface AcknowledgementBannerProps {
  message: string;
  mutation: { isPending: boolean; error: unknown };
  onAcknowledge: () => void;
}

export function AcknowledgementBanner({
  message,
  mutation,
  onAcknowledge,
}: AcknowledgementBannerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Banner tone="warning" icon="warning-outline" message={message}>
        <Button
          compact
          label={t('rides.cancellation.acknowledge')}
          loading={mutation.isPending}
          requiresConnection
          onPress={onAcknowledge}
        />
      </Banner>
      <ErrorBanner error={mutation.error} />
    </>
  );
}

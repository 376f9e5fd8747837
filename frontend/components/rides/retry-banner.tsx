import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { useIsOnline } from '@/hooks/use-is-online';

interface RetryBannerProps {
  query: { isError: boolean; refetch: () => unknown };
  /** Says what failed to load. */
  message: string;
}

/** A failed fetch beside content that is still shown. Offline, the screen's own banner explains it. */
export function RetryBanner({ query, message }: RetryBannerProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!query.isError || !isOnline) return null;
  return (
    <Banner tone="error" message={message}>
      <Button compact variant="dangerOutlined" label={t('common.retry')} onPress={query.refetch} />
    </Banner>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsRetryHidden } from '@/contexts/retry-hidden';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOnline } from '@/hooks/use-is-online';
import { Banner } from './banner';
import { Button } from './button';

interface RetryBannerProps {
  query: { error: unknown; refetch: () => unknown };
  /** Says what failed to load, in place of the error's own message. */
  message?: string;
}

/** A failed fetch beside content that is still shown. Offline, the screen's own banner explains it. */
export function RetryBanner({ query, message }: RetryBannerProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const errorMessage = useErrorMessage(query.error);
  const isRetryHidden = useIsRetryHidden();
  if (!errorMessage || !isOnline || isRetryHidden) return null;
  return (
    <Banner tone="error" message={message ?? errorMessage}>
      <Button compact variant="dangerOutlined" label={t('common.retry')} onPress={query.refetch} />
    </Banner>
  );
}

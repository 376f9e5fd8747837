import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { useIsOnline } from '@/hooks/use-is-online';

/** A failed fetch beside content that is still shown. Offline, the screen's own banner explains it. */
export function RetryBanner({
  query,
}: {
  query: { error: unknown; refetch: () => unknown };
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) return null;
  return (
    <ErrorBanner error={query.error}>
      <Button compact variant="dangerOutlined" label={t('common.retry')} onPress={query.refetch} />
    </ErrorBanner>
  );
}

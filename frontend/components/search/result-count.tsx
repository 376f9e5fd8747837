import { PAGE_SIZE } from '@tuleruta/contract/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { Row } from '@/components/shared/layout';
import { LiveText } from '@/components/shared/live-text';

/** The text stays the same until the last page, so that scrolling does not repeat its announcement. */
export function ResultCount({
  count,
  hasNextPage,
}: {
  count: number;
  hasNextPage: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap spaceBetween gap="xs">
      <LiveText variant="section">
        {hasNextPage
          ? t('search.partialCount', { count: PAGE_SIZE })
          : t('search.resultCount', { count })}
      </LiveText>
      {count > 1 && (
        <AppText variant="caption" color="muted">
          {t('search.order')}
        </AppText>
      )}
    </Row>
  );
}

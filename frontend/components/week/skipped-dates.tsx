import { useInfiniteQuery } from '@tanstack/react-query';
import type { Skip } from '@tuleruta/contract/schemas/rides';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RetryBanner } from '@/components/shared/retry-banner';
import { AppText } from '@/components/shared/app-text';
import { ErrorBanner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { Card } from '@/components/shared/card';
import { Column, Divider, Row } from '@/components/shared/layout';
import { useSkipUndo } from '@/hooks/rides/use-skip-undo';
import { useFormatters } from '@/hooks/use-formatters';
import { skipsQuery } from '@/services/api/rides';
import { capitalizeFirstLetter } from '@/utils/capitalize-first-letter';
import { getRideKey } from '@/utils/rides';
import { shortenPlaceLabel } from '@/utils/shorten-place-label';

/** Every skipped range ahead, including those beyond the two weeks on screen. */
export function SkippedDates(): ReactNode {
  const { t } = useTranslation();
  const query = useInfiniteQuery(skipsQuery);
  const skips = query.data ?? [];
  if (skips.length === 0) return <RetryBanner query={query} message={t('week.skips.loadFailed')} />;
  return (
    <Card testID="skipped-dates">
      <AppText role="heading" variant="section">
        {t('week.skips.title')}
      </AppText>
      {skips.map((skip) => (
        <SkipRow key={getRideKey(skip)} skip={skip} />
      ))}
    </Card>
  );
}

function SkipRow({ skip }: { skip: Skip }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const undoMutation = useSkipUndo();
  const { routeId, date, until, isOwn, destLabel } = skip;
  const dates =
    date === until
      ? capitalizeFirstLetter(formatDate(date))
      : `${formatDate(date, 'dayMonth')} – ${formatDate(until, 'dayMonth')}`;

  return (
    <>
      <Divider />
      <Row wrap>
        <Column grow wideForLargeText>
          <AppText variant="row">{dates}</AppText>
          <AppText variant="caption" color="muted">
            {t(isOwn ? 'week.status.ownSkip' : 'week.status.driverSkip')} ·{' '}
            {shortenPlaceLabel(destLabel)}
          </AppText>
        </Column>
        {isOwn && (
          <Button
            compact
            fitContent
            variant="outlined"
            label={t('week.skip.undo')}
            aria-label={t('week.skip.undoDates', { dates })}
            loading={undoMutation.isPending}
            requiresConnection
            onPress={() => undoMutation.mutate({ params: { id: routeId, date }, query: { until } })}
          />
        )}
      </Row>
      <ErrorBanner error={undoMutation.error} />
    </>
  );
}

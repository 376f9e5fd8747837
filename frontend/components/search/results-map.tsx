import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RouteMap } from '@/components/map/route-map';
import { AppText } from '@/components/shared/app-text';
import { ErrorBanner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { Column, Row } from '@/components/shared/layout';
import { useMapResults } from '@/hooks/search/use-map-results';
import type { TripSearch } from '@/utils/trip-search';

const MAP_HEIGHT = 220;

interface ResultsMapProps {
  search: TripSearch;
  selectedId?: string;
  onSelect: (routeId: string) => void;
}

export function ResultsMap({ search, selectedId, onSelect }: ResultsMapProps): ReactNode {
  const { t } = useTranslation();
  const { routes, hasMore, isLoading, error, showNextPage } = useMapResults(search);
  return (
    <Column>
      <RouteMap
        height={MAP_HEIGHT}
        origin={search.origin}
        destination={search.destination}
        results={routes}
        selectedId={selectedId}
        onSelect={onSelect}
      />
      {hasMore && (
        <Row wrap>
          <Column grow wideForLargeText>
            <AppText variant="caption" color="muted">
              {t('search.map.partial', { count: routes.length })}
            </AppText>
          </Column>
          <Button
            compact
            fitContent
            variant="text"
            label={t('common.showMore')}
            aria-label={t('search.map.showMore')}
            loading={isLoading}
            requiresConnection
            onPress={showNextPage}
          />
        </Row>
      )}
      <ErrorBanner error={error} />
    </Column>
  );
}

import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { Button } from '@/components/shared/button';
import { EmptyState } from '@/components/shared/empty-state';
import { Column } from '@/components/shared/layout';
import { useTimeWindowText } from '@/hooks/search/use-search-text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { getWiderSearchQuery } from '@/services/api/search';
import { toEditorParams, type TimeWindow, type TripSearch } from '@/utils/trip-search';
import { AlertButton } from './alert-button';

interface NoResultsProps {
  search: TripSearch;
  onSearch: (search: TripSearch) => void;
}

export function NoResults({ search, onSearch }: NoResultsProps): ReactNode {
  const { t } = useTranslation();
  const { data: widerSearch } = useQuery({ ...getWiderSearchQuery(search), staleTime: 0 });
  const widerWindowText = useTimeWindowText(widerSearch ?? search);
  const isEmptyAtAnyTime = widerSearch?.count === 0;
  useAnnouncement(t('search.empty.title'));

  function widenSearch({ days, earliest, latest }: TimeWindow): void {
    onSearch({ ...search, days, earliest, latest });
  }

  return (
    <Column role="status">
      <EmptyState
        subject="search"
        title={t('search.empty.title')}
        message={t(isEmptyAtAnyTime ? 'search.empty.noOtherTimes' : 'search.empty.suggestion')}
      >
        {widerSearch && !isEmptyAtAnyTime && (
          <Column gap="xs">
            <Button
              icon="time-outline"
              label={t('search.empty.widen', { count: widerSearch.count })}
              requiresConnection
              onPress={() => widenSearch(widerSearch)}
            />
            <AppText variant="caption" color="muted" centered>
              {widerWindowText}
            </AppText>
          </Column>
        )}
        <AlertButton
          search={search}
          variant={isEmptyAtAnyTime ? 'primary' : 'outlined'}
          label={t('search.alerts.save')}
        />
        <Button
          compact
          variant="text"
          icon="car-outline"
          label={t('search.empty.offer')}
          requiresConnection
          onPress={() =>
            router.navigate({ pathname: '/route/new', params: toEditorParams(search) })
          }
        />
      </EmptyState>
    </Column>
  );
}

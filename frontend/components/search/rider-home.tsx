import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NextRideStrip } from '@/components/rides/next-ride-strip';
import { RoleHero } from '@/components/tabs/role-hero';
import { useToday } from '@/hooks/use-now';
import { setLastSearch, useLastSearch } from '@/services/last-search';
import type { TripSearch } from '@/utils/trip-search';
import { AlertShortcuts } from './alert-shortcuts';
import { SearchForm } from './search-form';
import { SearchResults } from './search-results';
import { SearchSummary } from './search-summary';

export function RiderHome(): ReactNode {
  const { t } = useTranslation();
  const search = useLastSearch();
  // Null until the form first folds or unfolds.
  const [isEditing, setIsEditing] = useState<boolean | null>(null);
  const today = useToday();
  // For the rest of the day of a search, the next ride leaves room for the results.
  const [searchDate, setSearchDate] = useState<string | null>(null);
  const isFolded = search !== null && !isEditing;

  function runSearch(nextSearch: TripSearch): void {
    setLastSearch(nextSearch);
    setSearchDate(today);
    setIsEditing(false);
  }

  const hero = (
    <>
      <RoleHero title={t('search.title')}>
        <NextRideStrip isCollapsed={searchDate === today} />
        {isFolded ? (
          <SearchSummary
            search={search}
            autoFocus={isEditing !== null}
            onPress={() => setIsEditing(true)}
          />
        ) : (
          <SearchForm
            initialSearch={search}
            onSearch={runSearch}
            onCancel={() => setIsEditing(false)}
          />
        )}
      </RoleHero>
      <AlertShortcuts onSearch={runSearch} />
    </>
  );

  return <SearchResults hero={hero} search={search} onSearch={runSearch} />;
}

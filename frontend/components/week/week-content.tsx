import { SKIP_AHEAD_DAYS } from '@tuleruta/contract/limits';
import type { Ride } from '@tuleruta/contract/schemas/rides';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StaleRidesWarning } from '@/components/rides/stale-rides-warning';
import { AppText } from '@/components/shared/app-text';
import { Button } from '@/components/shared/button';
import { EmptyState } from '@/components/shared/empty-state';
import { Column } from '@/components/shared/layout';
import { MenuGroup } from '@/components/shared/menu-group';
import { MenuRow } from '@/components/shared/menu-row';
import { QueryFallback } from '@/components/shared/query-fallback';
import { ScrollPage } from '@/components/shared/scroll-page';
import { RetryHiddenContext } from '@/contexts/retry-hidden';
import { useWeek } from '@/hooks/rides/use-week';
import { useFormatters } from '@/hooks/use-formatters';
import { capitalizeFirstLetter } from '@/utils/capitalize-first-letter';
import { getRideKey } from '@/utils/rides';
import { CalendarSheet } from './calendar-sheet';
import { DayGrid } from './day-grid';
import { ScheduledRide } from './scheduled-ride';
import { SkipSheet } from './skip-sheet';
import { SkippedDates } from './skipped-dates';
import { TimeOffSheet } from './time-off-sheet';

type OpenSheet = { kind: 'skip'; ride: Ride } | { kind: 'timeOff' } | { kind: 'calendar' };

export function WeekContent(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const {
    query,
    rides,
    today,
    days,
    selectedDate,
    selectedRides,
    isLinkedDateBeyondDays,
    selectDate,
  } = useWeek();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const hasRides = rides.length > 0;
  // When the rides fail too, the retry in `StaleRidesWarning` refetches both.
  const skippedDates = (
    <RetryHiddenContext value={query.isError}>
      <SkippedDates />
    </RetryHiddenContext>
  );

  return (
    <>
      <ScrollPage
        hero={
          hasRides ? (
            <DayGrid days={days} selectedDate={selectedDate} onSelect={selectDate} />
          ) : undefined
        }
      >
        {!query.data && <QueryFallback query={query} />}
        {query.data && !hasRides && (
          <EmptyState
            subject="calendar"
            title={t('week.empty.title')}
            message={t('week.empty.body')}
          >
            <Button label={t('week.empty.action')} onPress={() => router.dismissTo('/')} />
          </EmptyState>
        )}
        {hasRides && (
          <Column gap="md">
            <StaleRidesWarning query={query} />
            {isLinkedDateBeyondDays && skippedDates}
            <AppText role="heading" variant="section">
              {selectedDate === today && `${t('rides.today')} · `}
              {capitalizeFirstLetter(formatDate(selectedDate, 'long'))}
            </AppText>
            {selectedRides.length === 0 && (
              <AppText color="muted">{t('week.noRideOnDate')}</AppText>
            )}
            {selectedRides.map((ride) => (
              <ScheduledRide
                key={getRideKey(ride)}
                ride={ride}
                today={today}
                onSkip={() => setSheet({ kind: 'skip', ride })}
              />
            ))}
            {!isLinkedDateBeyondDays && skippedDates}
          </Column>
        )}
        <MenuGroup>
          {hasRides && (
            <MenuRow
              icon="sunny-outline"
              label={t('week.timeOff.title')}
              description={t('week.timeOff.description', { days: SKIP_AHEAD_DAYS })}
              onPress={() => setSheet({ kind: 'timeOff' })}
            />
          )}
          <MenuRow
            icon="calendar-outline"
            label={t('week.calendar.title')}
            description={t('week.calendar.description')}
            onPress={() => setSheet({ kind: 'calendar' })}
          />
          <MenuRow
            icon="ribbon-outline"
            label={t('history.title')}
            onPress={() => router.push('/history')}
          />
        </MenuGroup>
      </ScrollPage>
      {sheet?.kind === 'skip' && <SkipSheet ride={sheet.ride} onClose={closeSheet} />}
      {sheet?.kind === 'timeOff' && <TimeOffSheet rides={rides} onClose={closeSheet} />}
      {sheet?.kind === 'calendar' && <CalendarSheet onClose={closeSheet} />}
    </>
  );
}

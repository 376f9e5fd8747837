import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IS_MAP_AVAILABLE } from '@/components/map/map-availability';
import { AppText } from '@/components/shared/app-text';
import { Banner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { Column } from '@/components/shared/layout';
import { LiveText } from '@/components/shared/live-text';
import { QueryFallback } from '@/components/shared/query-fallback';
import type { PlacePickerState } from '@/hooks/places/use-place-picker';
import type { PlaceSearch } from '@/hooks/places/use-place-search';
import { PlaceList } from './place-list';

interface PlaceMatchListProps {
  picker: PlacePickerState;
  search: PlaceSearch;
}

export function PlaceMatchList({
  picker,
  search: { query, isCurrent },
}: PlaceMatchListProps): ReactNode {
  const { t } = useTranslation();
  // Earlier matches stay while the next ones load, but an earlier "not found" would mislead.
  if (!query.data || (!isCurrent && query.data.items.length === 0))
    return <QueryFallback query={query} />;

  const { items, code } = query.data;
  if (items.length === 0 && !code) {
    // No drawing: the advice has to fit above the keyboard.
    return (
      <Column gap="sm">
        <LiveText variant="section" centered>
          {t('places.notFound.title')}
        </LiveText>
        <AppText color="muted" centered>
          {t(IS_MAP_AVAILABLE ? 'places.notFound.withMap' : 'places.notFound.withoutMap')}
        </AppText>
        {IS_MAP_AVAILABLE && (
          <Button
            variant="outlined"
            icon="map"
            label={t('places.chooseOnMap')}
            onPress={() => picker.openStep('pin')}
          />
        )}
      </Column>
    );
  }
  return (
    <Column gap="sm">
      {code && <Banner tone="warning" message={t(`errors.${code}`)} />}
      {items.length > 0 && (
        <>
          <LiveText variant="caption" color="muted">
            {t('places.matchCount', { count: items.length })}
          </LiveText>
          <PlaceList places={items} onChoose={picker.choosePlace} />
        </>
      )}
    </Column>
  );
}

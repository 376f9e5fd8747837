import { TIME_STEP_MINUTES } from '@tuleruta/contract/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlaceField } from '@/components/places/place-field';
import { Button } from '@/components/shared/button';
import { Card } from '@/components/shared/card';
import { TimeField } from '@/components/shared/date-time/time-field';
import { DayPicker } from '@/components/shared/day-picker';
import { IconButton } from '@/components/shared/icon-button';
import { Column, Row } from '@/components/shared/layout';
import { LiveText } from '@/components/shared/live-text';
import { useSearchForm } from '@/hooks/search/use-search-form';
import { useFormField } from '@/hooks/use-form-field';
import type { TripSearch } from '@/utils/trip-search';
import { useStyles } from './styles/search-form.styles';

interface SearchFormProps {
  initialSearch: TripSearch | null;
  onSearch: (search: TripSearch) => void;
  /** Returns to the results of `initialSearch`. */
  onCancel: () => void;
}

export function SearchForm({ initialSearch, onSearch, onCancel }: SearchFormProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control, isOvernight, changeEarliest, swapPlaces, submitSearch } = useSearchForm(
    initialSearch,
    onSearch,
  );

  return (
    <Card frosted>
      <Column gap="sm">
        <PlaceField
          label={t('search.form.origin')}
          autoFocus={initialSearch !== null}
          {...useFormField(control, 'origin')}
        />
        <PlaceField
          end="destination"
          label={t('search.form.destination')}
          {...useFormField(control, 'destination')}
        />
        <View style={styles.swapButton}>
          <IconButton
            variant="tinted"
            icon="swap-vertical"
            label={t('search.form.swap')}
            onPress={swapPlaces}
          />
        </View>
      </Column>
      <DayPicker label={t('search.form.days')} {...useFormField(control, 'days')} />
      <Row wrap gap="md" style={styles.times}>
        <View style={styles.time}>
          <TimeField
            label={t('search.form.earliest')}
            stepMinutes={TIME_STEP_MINUTES}
            {...useFormField(control, 'earliest')}
            onChange={changeEarliest}
          />
        </View>
        <View style={styles.time}>
          <TimeField
            label={t('search.form.latest')}
            stepMinutes={TIME_STEP_MINUTES}
            {...useFormField(control, 'latest')}
          />
        </View>
      </Row>
      {isOvernight && (
        <LiveText variant="caption" color="muted">
          {t('search.form.overnight')}
        </LiveText>
      )}
      <Column gap="xs">
        <Button
          icon="search"
          label={t('search.form.submit')}
          requiresConnection
          onPress={submitSearch}
        />
        {initialSearch && (
          <Button variant="text" label={t('search.form.backToResults')} onPress={onCancel} />
        )}
      </Column>
    </Card>
  );
}

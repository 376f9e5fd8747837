import { haversineKm, type Point } from '@tuleruta/contract/geo';
import type { Place } from '@tuleruta/contract/schemas/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Banner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import type { PlacePickerState } from '@/hooks/places/use-place-picker';
import { formatMiles } from '@/utils/format-miles';
import { PlaceList } from './place-list';
import { useStyles } from './styles/place-picker.styles';

interface PublicSpotStepProps {
  picker: PlacePickerState;
  /** The private point that one of `spots` will replace. */
  point: Point;
  spots: Place[];
}

export function PublicSpotStep({ picker, point, spots }: PublicSpotStepProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function describeSpot(spot: Place): string {
    if (spot.kind === 'area') return t('places.publicSpots.area');
    return t('places.publicSpots.distance', {
      miles: formatMiles(haversineKm(point, spot)),
    });
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Banner icon="shield-checkmark-outline" message={t('places.publicSpots.reason')} />
      <PlaceList
        title={t('places.publicSpots.title')}
        places={spots}
        getDescription={describeSpot}
        onChoose={picker.choosePlace}
      />
      <Button
        variant="text"
        label={t('places.backToSearch')}
        onPress={() => picker.openStep('search')}
      />
    </ScrollView>
  );
}

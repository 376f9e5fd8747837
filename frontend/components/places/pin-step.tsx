import { isInServiceArea, type Point } from '@tuleruta/contract/geo';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PointPickerMap } from '@/components/map/point-picker-map';
import { AppText } from '@/components/shared/app-text';
import { Banner, ErrorBanner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { Column } from '@/components/shared/layout';
import type { PlacePickerState } from '@/hooks/places/use-place-picker';
import { useStyles } from './styles/place-picker.styles';

interface PinStepProps {
  picker: PlacePickerState;
  initialPoint?: Point | null;
}

export function PinStep({ picker, initialPoint }: PinStepProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // Without `initialPoint`, there is none until the map has loaded.
  const [point, setPoint] = useState(initialPoint ?? null);
  const isOutside = point !== null && !isInServiceArea(point);

  return (
    <Column grow gap="sm" style={styles.pinStep}>
      <AppText color="muted" maxFontSizeMultiplier={1.3}>
        {t('places.pin.hint')}
      </AppText>
      <Column grow>
        <PointPickerMap initialPoint={initialPoint} onChange={setPoint} />
        <Column style={styles.mapNotice}>
          {isOutside ? (
            <Banner tone="warning" message={t('errors.OUTSIDE_SERVICE_AREA')} />
          ) : (
            <ErrorBanner error={picker.error} />
          )}
        </Column>
      </Column>
      <Button
        requiresConnection
        label={t('places.pin.confirm')}
        disabled={point === null || isOutside}
        loading={picker.isLoadingSpots}
        onPress={() => point && picker.choosePoint(point)}
      />
      <Button
        variant="text"
        label={t('places.backToSearch')}
        onPress={() => picker.openStep('search')}
      />
    </Column>
  );
}

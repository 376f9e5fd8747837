import { LIMITS } from '@tuleruta/contract/limits';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RouteMap } from '@/components/map/route-map';
import { AppText } from '@/components/shared/app-text';
import { Card } from '@/components/shared/card';
import { Column, Row } from '@/components/shared/layout';
import { Slider } from '@/components/shared/slider/slider';
import type { RouteFormControl } from '@/hooks/routes/use-route-form';
import { useFormField } from '@/hooks/use-form-field';
import { formatMiles } from '@/utils/format-miles';

const MAP_HEIGHT = 220;
const RADIUS_STEP_KM = 0.5;

export function PickupAreaSection({ control }: { control: RouteFormControl }): ReactNode {
  const { t } = useTranslation();
  const origin = useWatch({ control, name: 'origin' });
  const { value: radiusKm, onChange } = useFormField(control, 'pickupRadiusKm');
  const label = t('routeEditor.fields.pickupRadiusKm');
  const radiusText = t('routeEditor.radius', {
    miles: formatMiles(radiusKm),
    km: radiusKm,
  });

  return (
    <Card>
      <Column gap="xs">
        <Row wrap spaceBetween>
          <AppText role="heading" variant="section">
            {label}
          </AppText>
          <AppText variant="row" color="primary">
            {radiusText}
          </AppText>
        </Row>
        <AppText variant="caption" color="muted">
          {t('routeEditor.radiusHint')}
        </AppText>
      </Column>
      {origin && <RouteMap height={MAP_HEIGHT} origin={origin} pickupRadiusKm={radiusKm} />}
      <Slider
        label={label}
        valueText={radiusText}
        range={LIMITS.pickupRadiusKm}
        step={RADIUS_STEP_KM}
        value={radiusKm}
        onChange={onChange}
      />
    </Card>
  );
}

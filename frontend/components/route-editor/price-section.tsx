import { LIMITS } from '@tuleruta/contract/limits';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { Card } from '@/components/shared/card';
import { Column } from '@/components/shared/layout';
import { Stepper } from '@/components/shared/stepper';
import { TextField } from '@/components/shared/text-field';
import type { RouteFormControl } from '@/hooks/routes/use-route-form';
import { useFormField } from '@/hooks/use-form-field';
import { FairShareHint } from './fair-share-hint';
import { FieldPair } from './field-pair';

export function PriceSection({ control }: { control: RouteFormControl }): ReactNode {
  const { t } = useTranslation();
  const seats = useFormField(control, 'seats');
  const price = useFormField(control, 'pricePerSeat');
  const [origin, destination, returnTime] = useWatch({
    control,
    name: ['origin', 'destination', 'returnTime'],
  });

  return (
    <Card>
      <Column gap="xs">
        <AppText role="heading" variant="section">
          {t('routeEditor.priceTitle')}
        </AppText>
        <AppText variant="caption" color="muted">
          {t('routeEditor.priceHint')}
        </AppText>
      </Column>
      <FieldPair>
        <Stepper
          label={t('routeEditor.fields.seats')}
          range={LIMITS.seats}
          decrementLabel={t('routeEditor.fewerSeats')}
          incrementLabel={t('routeEditor.moreSeats')}
          {...seats}
        />
        <TextField
          label={t('routeEditor.fields.pricePerSeat')}
          icon="logo-usd"
          inputMode="decimal"
          returnKeyType="done"
          {...price}
        />
      </FieldPair>
      {origin && destination && (
        <FairShareHint
          trip={{ origin, destination, seats: seats.value, isRoundTrip: returnTime !== null }}
          priceText={price.value}
          onChoosePrice={price.onChange}
        />
      )}
    </Card>
  );
}

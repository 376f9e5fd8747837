import { returnsNextDay } from '@tuleruta/contract/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlaceField } from '@/components/places/place-field';
import { AfterMidnightHint } from '@/components/routes/after-midnight-hint';
import { AppText } from '@/components/shared/app-text';
import { Button } from '@/components/shared/button';
import { Card } from '@/components/shared/card';
import { TimeField } from '@/components/shared/date-time/time-field';
import { DayPicker } from '@/components/shared/day-picker';
import { Column, Divider } from '@/components/shared/layout';
import type { RouteFormControl } from '@/hooks/routes/use-route-form';
import { useFormField } from '@/hooks/use-form-field';
import { FieldPair } from './field-pair';

export function TripSection({ control }: { control: RouteFormControl }): ReactNode {
  const { t } = useTranslation();
  const origin = useFormField(control, 'origin');
  const destination = useFormField(control, 'destination');
  const days = useFormField(control, 'days');
  const departTime = useFormField(control, 'departTime');
  const returnTime = useFormField(control, 'returnTime');
  const isOvernight =
    departTime.value && returnTime.value && returnsNextDay(departTime.value, returnTime.value);

  return (
    <Card>
      <PlaceField isPublic end="origin" label={t('routeEditor.fields.origin')} {...origin} />
      <PlaceField
        isPublic
        end="destination"
        label={t('routeEditor.fields.destination')}
        {...destination}
      />
      <AppText variant="caption" color="muted">
        {t('routeEditor.publicPlacesHint')}
      </AppText>
      <Divider />
      <DayPicker label={t('routeEditor.fields.days')} {...days} />
      <FieldPair>
        <TimeField label={t('routeEditor.fields.departTime')} stepMinutes={5} {...departTime} />
        <Column>
          <TimeField
            label={t('routeEditor.fields.returnTime')}
            hint={isOvernight ? t('routeEditor.nextDay') : undefined}
            stepMinutes={5}
            {...returnTime}
          />
          {returnTime.value !== null && (
            <Button
              compact
              variant="text"
              label={t('routeEditor.clearReturn')}
              onPress={() => returnTime.onChange(null)}
            />
          )}
        </Column>
      </FieldPair>
      {departTime.value !== null && (
        <AfterMidnightHint days={days.value} departTime={departTime.value} />
      )}
    </Card>
  );
}

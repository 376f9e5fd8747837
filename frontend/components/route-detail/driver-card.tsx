import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QuotedText } from '@/components/requests/quoted-text';
import { TrackRecordFacts } from '@/components/requests/track-record';
import { Card } from '@/components/shared/card';
import { Fact } from '@/components/shared/fact';
import { Column } from '@/components/shared/layout';
import { PersonRow } from '@/components/shared/person-row';
import type { DisplayedRoute } from '@/hooks/route-detail/use-route-detail';

export function DriverCard({ route }: { route: DisplayedRoute }): ReactNode {
  const { t } = useTranslation();
  const { driver, record, car, notes } = route;
  return (
    <Card>
      <PersonRow
        person={driver}
        description={t('routeDetail.points', { count: driver?.points ?? 0 })}
      />
      {record && (
        <Column gap="xs">
          <TrackRecordFacts record={record} role="driver" />
          {car && <Fact icon="car-outline" text={`${car.make} ${car.model}, ${car.color}`} />}
          {car?.plate ? (
            <Fact icon="card-outline" text={t('routeDetail.plate', { plate: car.plate })} />
          ) : null}
        </Column>
      )}
      <QuotedText label={t('routeDetail.notes')} text={notes} />
    </Card>
  );
}

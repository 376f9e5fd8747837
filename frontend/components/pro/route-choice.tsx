import type { OwnRoute } from '@tuleruta/contract/schemas/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '@/components/shared/fact';
import { Column, Row } from '@/components/shared/layout';
import { TripLine } from '@/components/shared/trip-line';
import { useFormatters } from '@/hooks/use-formatters';
import { ChoiceCard } from './choice-card';

interface RouteChoiceProps {
  route: OwnRoute;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

export function RouteChoice({ route, isSelected, onChange }: RouteChoiceProps): ReactNode {
  const { t } = useTranslation();
  const { formatDays, formatTime } = useFormatters();
  return (
    <ChoiceCard role="checkbox" isSelected={isSelected} onPress={() => onChange(!isSelected)}>
      <Column grow gap="sm">
        <TripLine trip={route} />
        <Row wrap>
          <Fact icon="calendar-outline" text={formatDays(route.days)} />
          <Fact icon="time-outline" text={formatTime(route.departTime)} />
          <Fact
            icon="people-outline"
            text={t('myRoutes.riderCount', { count: route.riderCount })}
          />
        </Row>
      </Column>
    </ChoiceCard>
  );
}

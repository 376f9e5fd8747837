import type { OwnRoute } from '@tuleruta/contract/schemas/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { Fact } from '@/components/shared/fact';
import { Column } from '@/components/shared/layout';
import { TripLine } from '@/components/shared/trip-line';
import { useScheduleText } from '@/hooks/routes/use-schedule-text';
import { ChoiceCard } from './choice-card';

interface RouteChoiceProps {
  route: OwnRoute;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

export function RouteChoice({ route, isSelected, onChange }: RouteChoiceProps): ReactNode {
  const { t } = useTranslation();
  const { days, departTime } = useScheduleText(route);
  return (
    <ChoiceCard
      role="checkbox"
      header={
        <>
          <AppText variant="title">{departTime}</AppText>
          <AppText variant="label" color="primary">
            {days}
          </AppText>
        </>
      }
      isSelected={isSelected}
      onPress={() => onChange(!isSelected)}
    >
      <Column gap="sm">
        <TripLine trip={route} />
        <Fact
          gap="sm"
          icon="people-outline"
          text={t('myRoutes.riderCount', { count: route.riderCount })}
        />
      </Column>
    </ChoiceCard>
  );
}

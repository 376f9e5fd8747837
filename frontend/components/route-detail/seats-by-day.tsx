import type { Route } from '@tuleruta/contract/schemas/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/app-text';
import { Column, Row } from '@/components/shared/layout';
import { useFormatters } from '@/hooks/use-formatters';
import { capitalizeFirstLetter } from '@/utils/capitalize-first-letter';
import { getSeatsLeft } from '@/utils/seat-availability';
import { useStyles } from './styles/seats-by-day.styles';

export function SeatsByDay({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatWeekday } = useFormatters();
  return (
    <Column gap="sm">
      <AppText variant="label">{t('routeDetail.seatsLeft')}</AppText>
      <Row wrap gap="xs">
        {route.days.map((day) => {
          const count = getSeatsLeft(route, day);
          const color = count > 0 ? 'onTint' : 'muted';
          return (
            <View
              key={day}
              accessible
              role="img"
              aria-label={`${formatWeekday(day, 'long')}: ${t('schedule.seatsLeft', { count })}`}
              style={[styles.day, count === 0 && styles.fullDay]}
            >
              <AppText variant="caption" color={color}>
                {capitalizeFirstLetter(formatWeekday(day))}
              </AppText>
              <AppText variant="section" color={color}>
                {count}
              </AppText>
            </View>
          );
        })}
      </Row>
    </Column>
  );
}

import type { DayFigures } from '@tuleruta/contract/schemas/staff';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/app-text';
import { Card } from '@/components/shared/card';
import { Column, Row } from '@/components/shared/layout';
import { useFormatters } from '@/hooks/use-formatters';
import { useStyles } from './styles/metric-chart.styles';

interface MetricChartProps {
  days: DayFigures[];
  metric: 'activeRoutes' | 'seatsFilled' | 'ridesCompleted' | 'emptySearches';
  headline: number;
  caption: string;
}

export function MetricChart({ days, metric, headline, caption }: MetricChartProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatNumber } = useFormatters();
  const [firstDay, lastDay] = [days[0], days.at(-1)];
  if (!firstDay || !lastDay) return null;

  const max = Math.max(...days.map((day) => day[metric]));
  const firstDate = formatDate(firstDay.date, 'dayMonth');
  const description = t('staff.overview.chart', {
    first: firstDay[metric],
    firstDate,
    last: lastDay[metric],
    max,
  });

  return (
    <Card>
      <Column>
        <AppText role="heading" variant="section">
          {t(`staff.overview.${metric}`)}
        </AppText>
        <Row wrap style={styles.headline}>
          <AppText variant="hero" color="primary">
            {formatNumber(headline)}
          </AppText>
          <AppText color="muted">{caption}</AppText>
        </Row>
      </Column>
      {/* A tab stop, so that a keyboard can scroll a page of charts. */}
      <Column accessible tabIndex={0} role="img" aria-label={description} gap="xs">
        <AppText variant="caption" color="muted">
          {t('staff.overview.peak', { max })}
        </AppText>
        <View style={styles.plot}>
          {days.map((day) => (
            <View
              key={day.date}
              style={[styles.bar, { height: `${(100 * day[metric]) / (max || 1)}%` }]}
            />
          ))}
        </View>
        <Row spaceBetween>
          <AppText variant="caption" color="muted">
            {firstDate}
          </AppText>
          <AppText variant="caption" color="muted">
            {formatDate(lastDay.date, 'dayMonth')}
          </AppText>
        </Row>
      </Column>
    </Card>
  );
}

import { POINTS_PER_RIDE } from '@tuleruta/contract/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { Card } from '@/components/shared/card';
import { Figure } from '@/components/shared/figure';
import { Divider, Row } from '@/components/shared/layout';
import { useAccount } from '@/contexts/account';
import { useFormatters } from '@/hooks/use-formatters';

export function TotalsCard(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { ridesCompleted, points } = useAccount();
  return (
    <Card testID="history-totals">
      <Row wrap>
        <Figure
          label={t('profile.figures.rides', { count: ridesCompleted })}
          value={formatNumber(ridesCompleted)}
        />
        <Figure label={t('profile.figures.points')} value={formatNumber(points)} />
      </Row>
      <Divider />
      <AppText variant="caption" color="muted" centered>
        {t('history.pointRule', POINTS_PER_RIDE)}
      </AppText>
    </Card>
  );
}

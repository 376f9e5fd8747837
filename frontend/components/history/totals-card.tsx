import { POINTS_PER_RIDE } from '@tuleruta/contract/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { Card } from '@/components/shared/card';
import { Column, Divider, Row } from '@/components/shared/layout';
import { useAccount } from '@/contexts/account';

export function TotalsCard(): ReactNode {
  const { t } = useTranslation();
  const { ridesCompleted, points } = useAccount();
  return (
    <Card>
      <Row>
        <Total value={ridesCompleted} label={t('history.rideTotal')} />
        <Total value={points} label={t('history.pointTotal')} />
      </Row>
      <Divider />
      <AppText variant="caption" color="muted" centered>
        {t('history.pointRule', POINTS_PER_RIDE)}
      </AppText>
    </Card>
  );
}

function Total({ value, label }: { value: number; label: string }): ReactNode {
  return (
    <Column grow centered accessible role="group" aria-label={`${label}: ${value}`}>
      <AppText variant="hero" color="primary">
        {value}
      </AppText>
      <AppText variant="label" color="muted" centered>
        {label}
      </AppText>
    </Column>
  );
}

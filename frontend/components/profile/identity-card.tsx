import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { Avatar } from '@/components/shared/avatar';
import { ProBadge } from '@/components/shared/badge';
import { Card } from '@/components/shared/card';
import { Figure } from '@/components/shared/figure';
import { Column, Divider, Row } from '@/components/shared/layout';
import { useAccount } from '@/contexts/account';
import { useFormatters } from '@/hooks/use-formatters';

export function IdentityCard(): ReactNode {
  const { t } = useTranslation();
  const { formatInstantDate, formatNumber } = useFormatters();
  const user = useAccount();
  const joinDate = formatInstantDate(user.createdAt, 'monthYear');

  return (
    <Card>
      <Row wrap gap="lg">
        <Avatar person={user} size={64} />
        <Column grow wideForLargeText>
          <Row wrap gap="xs">
            <AppText variant="title">{user.displayName}</AppText>
            {user.isPro && <ProBadge />}
          </Row>
          <AppText variant="caption" color="muted">
            {t('profile.memberSince', { date: joinDate })}
          </AppText>
        </Column>
      </Row>
      <Divider />
      <Row wrap>
        <Figure
          label={t('profile.figures.rides', { count: user.ridesCompleted })}
          value={formatNumber(user.ridesCompleted)}
        />
        <Figure label={t('profile.figures.points')} value={formatNumber(user.points)} />
        <Figure
          label={t('profile.figures.plan')}
          value={user.isPro ? 'Pro' : t('profile.figures.free')}
        />
      </Row>
    </Card>
  );
}

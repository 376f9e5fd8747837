import type { Member } from '@tuleruta/contract/schemas/staff';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/shared/badge';
import { Card } from '@/components/shared/card';
import { Fact } from '@/components/shared/fact';
import { Row } from '@/components/shared/layout';
import { PersonRow } from '@/components/shared/person-row';
import { useFormatters } from '@/hooks/use-formatters';

export function MemberCard({
  member,
  onPress,
  children,
}: PropsWithChildren<{ member: Member; onPress?: () => void }>): ReactNode {
  const { t } = useTranslation();
  const { formatInstantDate } = useFormatters();

  return (
    <Card onPress={onPress}>
      <PersonRow
        person={member}
        description={t('staff.people.joined', {
          date: formatInstantDate(member.createdAt, 'withYear'),
        })}
      />
      <Row wrap gap="md">
        {member.suspended && (
          <Badge tone="warning" icon="ban" label={t('staff.people.suspended')} />
        )}
        {member.isStaff && (
          <Badge tone="positive" icon="shield-checkmark" label={t('staff.title')} />
        )}
        <Fact
          icon="checkmark-done-outline"
          text={t('staff.people.rides', { count: member.ridesCompleted })}
        />
        <Fact icon="car-outline" text={t('staff.people.routes', { count: member.activeRoutes })} />
        <Fact
          icon="flag-outline"
          text={t('staff.people.reports', { count: member.reportsAgainst })}
        />
        {member.isPro && member.proExpiresAt !== null && (
          <Fact
            icon="star-outline"
            text={t('staff.people.proUntil', {
              date: formatInstantDate(member.proExpiresAt, 'withYear'),
            })}
          />
        )}
      </Row>
      {children}
    </Card>
  );
}

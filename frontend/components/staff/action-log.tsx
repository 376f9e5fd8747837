import { useInfiniteQuery } from '@tanstack/react-query';
import { getWallClock } from '@tuleruta/contract/calendar';
import type { StaffAction } from '@tuleruta/contract/schemas/staff';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { Card } from '@/components/shared/card';
import { EmptyState } from '@/components/shared/empty-state';
import { Column } from '@/components/shared/layout';
import { PagedList } from '@/components/shared/paged-list';
import { useFormatters } from '@/hooks/use-formatters';
import { getStaffActionsQuery } from '@/services/api/staff';

function ActionCard({ action }: { action: StaffAction }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { date, time } = getWallClock(new Date(action.createdAt));
  const name = action.subject?.displayName ?? t('common.deletedUser');
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="row">{t(`staff.log.kinds.${action.kind}`, { name })}</AppText>
        {action.until !== null && (
          <AppText>
            {t('staff.people.proUntil', { date: formatDate(action.until, 'withYear') })}
          </AppText>
        )}
        {action.note !== '' && <AppText>{action.note}</AppText>}
        <AppText variant="caption" color="muted">
          {action.staff?.displayName ?? t('staff.log.unknownActor')} ·{' '}
          {formatDate(date, 'withYear')} · {formatTime(time)}
        </AppText>
      </Column>
    </Card>
  );
}

/** All staff actions, or those about `userId`. */
export function ActionLog({ userId, header }: { userId?: string; header?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getStaffActionsQuery(userId));
  return (
    <PagedList
      query={query}
      items={query.data}
      getKey={(action) => action.id}
      header={header}
      renderItem={(action) => <ActionCard action={action} />}
      empty={
        <EmptyState
          subject="calendar"
          title={t('staff.log.empty.title')}
          message={t('staff.log.empty.body')}
        />
      }
    />
  );
}

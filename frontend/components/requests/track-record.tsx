import type { Role } from '@tuleruta/contract/schemas/fields';
import type { TrackRecord } from '@tuleruta/contract/schemas/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '@/components/shared/fact';
import { Column } from '@/components/shared/layout';
import { useFormatters } from '@/hooks/use-formatters';

interface TrackRecordFactsProps {
  record: TrackRecord;
  /** The role of the record's owner. Only a driver's record shows late cancellations. */
  role: Role;
}

export function TrackRecordFacts({ record, role }: TrackRecordFactsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const date = formatDate(record.memberSince, 'monthYear');
  // "No late cancellations" would vouch for a driver who has never driven.
  const hasHistory = record.ridesCompleted > 0 || record.lateCancellations > 0;
  return (
    <Column gap="xs">
      <Fact icon="person-circle-outline" text={t('requests.record.memberSince', { date })} />
      <Fact
        icon="checkmark-done-outline"
        text={t('requests.record.ridesCompleted', { count: record.ridesCompleted })}
      />
      {role === 'driver' && hasHistory && (
        <Fact
          icon={record.lateCancellations > 0 ? 'alert-circle-outline' : 'shield-checkmark-outline'}
          text={t('requests.record.lateCancellations', { count: record.lateCancellations })}
        />
      )}
    </Column>
  );
}

import { useInfiniteQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/shared/empty-state';
import { PagedList } from '@/components/shared/paged-list';
import { getReportsQuery } from '@/services/api/staff';
import { CloseReportSheet } from './close-report-sheet';
import { FilterChips } from './filter-chips';
import { ReportCard } from './report-card';

const STATUSES = ['open', 'closed'] as const;

/** All reports, or those about `userId`. */
export function ReportQueue({
  userId,
  header,
}: {
  userId?: string;
  header?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('open');
  const [closingReportId, setClosingReportId] = useState<string | null>(null);
  const query = useInfiniteQuery(getReportsQuery({ userId, status }));

  return (
    <>
      <PagedList
        query={query}
        items={query.data}
        getKey={(report) => report.id}
        header={
          <>
            {header}
            <FilterChips
              options={STATUSES}
              getLabel={(option) => t(`staff.reports.statuses.${option}`)}
              value={status}
              onChange={setStatus}
            />
          </>
        }
        renderItem={(report) => (
          <ReportCard
            report={report}
            linksToSubject={!userId}
            onCloseReport={() => setClosingReportId(report.id)}
          />
        )}
        empty={
          <EmptyState
            subject="requests"
            title={t('staff.reports.empty.title')}
            message={t('staff.reports.empty.body')}
          />
        }
      />
      {closingReportId !== null && (
        <CloseReportSheet reportId={closingReportId} onClose={() => setClosingReportId(null)} />
      )}
    </>
  );
}

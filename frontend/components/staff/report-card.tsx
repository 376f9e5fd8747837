import { getWallClock } from '@tuleruta/contract/calendar';
import type { Report } from '@tuleruta/contract/schemas/staff';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QuotedText } from '@/components/requests/quoted-text';
import { AppText } from '@/components/shared/app-text';
import { Badge } from '@/components/shared/badge';
import { Button } from '@/components/shared/button';
import { Card } from '@/components/shared/card';
import { Divider, Row } from '@/components/shared/layout';
import { PersonRow } from '@/components/shared/person-row';
import { TripLine } from '@/components/shared/trip-line';
import { useFormatters } from '@/hooks/use-formatters';

interface ReportCardProps {
  report: Report;
  linksToSubject: boolean;
  onCloseReport: () => void;
}

export function ReportCard({ report, linksToSubject, onCloseReport }: ReportCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatInstantDate, formatTime } = useFormatters();
  const { evidence, subject } = report;
  const reporterName = report.reporter?.displayName ?? t('common.deletedUser');
  const reportDate = formatInstantDate(report.createdAt, 'withYear');

  function getMessageLabel(sentAt: string): string {
    const { date, time } = getWallClock(new Date(sentAt));
    return t('staff.reports.message', {
      date: formatDate(date, 'dayMonth'),
      time: formatTime(time),
    });
  }

  return (
    <Card>
      <Row wrap>
        <Badge tone="error" icon="flag" label={t(`safety.report.reasons.${report.reason}`)} />
        {report.subjectSuspended && (
          <Badge tone="warning" icon="ban" label={t('staff.people.suspended')} />
        )}
      </Row>
      <PersonRow person={evidence} description={t('staff.reports.copy')} />
      {evidence.route && <TripLine trip={evidence.route} />}
      <QuotedText label={t('staff.reports.routeNotes')} text={evidence.route?.notes} />
      {evidence.messages?.map(({ body, sentAt }, index) => (
        <QuotedText key={index} label={getMessageLabel(sentAt)} text={body} />
      ))}
      <QuotedText label={t('staff.reports.requestNote')} text={evidence.requestNote} />
      <Divider />
      <AppText variant="caption" color="muted">
        {t('staff.reports.from', { name: reporterName, date: reportDate })}
      </AppText>
      <QuotedText label={t('staff.reports.details')} text={report.details} />
      <QuotedText label={t('staff.reports.outcome')} text={report.outcome} />
      <Row wrap>
        {linksToSubject && subject && (
          <Button
            compact
            variant="tinted"
            label={t('staff.reports.openPerson')}
            onPress={() => router.navigate(`/staff/${subject.id}`)}
          />
        )}
        {report.closedAt === null && (
          <Button
            compact
            label={t('staff.reports.close')}
            requiresConnection
            onPress={onCloseReport}
          />
        )}
      </Row>
    </Card>
  );
}

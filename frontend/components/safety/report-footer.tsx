import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import type { ReportForm } from '@/hooks/safety/use-report-form';

export function ReportFooter({ form }: { form: ReportForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {form.reason.error !== undefined && (
        <Banner tone="error" message={t('safety.report.reasonRequired')} />
      )}
      <ErrorBanner error={form.error} />
      <Button
        label={t('safety.report.send')}
        loading={form.isSending}
        requiresConnection
        onPress={form.sendReport}
      />
    </>
  );
}

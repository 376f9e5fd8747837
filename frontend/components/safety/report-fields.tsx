import { LIMITS } from '@tuleruta/contract/limits';
import type { Message } from '@tuleruta/contract/schemas/chat';
import { reportReason } from '@tuleruta/contract/schemas/safety';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QuotedText } from '@/components/requests/quoted-text';
import { AppText } from '@/components/shared/app-text';
import { Banner, ErrorBanner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { Card } from '@/components/shared/card';
import { ChoiceRow } from '@/components/shared/choice-row';
import { Column } from '@/components/shared/layout';
import { TextField } from '@/components/shared/text-field';
import type { ReportForm } from '@/hooks/safety/use-report-form';

interface ReportFieldsProps {
  form: ReportForm;
  name: string;
  latestMessage?: Message;
}

export function ReportFields({ form, name, latestMessage }: ReportFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <AppText color="muted">{t('safety.report.privacy', { name })}</AppText>
      {latestMessage && (
        <Card>
          <QuotedText label={t('safety.report.latestMessage')} text={latestMessage.body} />
        </Card>
      )}
      <Column gap="sm" role="radiogroup" aria-label={t('safety.report.title')}>
        {reportReason.options.map((reason) => (
          <ChoiceRow
            key={reason}
            role="radio"
            label={t(`safety.report.reasons.${reason}`)}
            value={form.reason.value === reason}
            onChange={() => form.reason.onChange(reason)}
          />
        ))}
      </Column>
      <TextField
        label={t('safety.report.details')}
        {...form.details}
        characterLimit={LIMITS.reportDetails.max}
        multiline
      />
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

import { LIMITS, REPORT_CONTEXT_MESSAGES } from '@tuleruta/contract/limits';
import { reportReason } from '@tuleruta/contract/schemas/safety';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { Card } from '@/components/shared/card';
import { ChoiceRow } from '@/components/shared/choice-row';
import { Column } from '@/components/shared/layout';
import { TextField } from '@/components/shared/text-field';
import type { ReportForm } from '@/hooks/safety/use-report-form';

interface ReportFieldsProps {
  form: ReportForm;
  name: string;
  messageText: string;
}

export function ReportFields({ form, name, messageText }: ReportFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <AppText color="muted">{t('safety.report.privacy', { name })}</AppText>
      {messageText !== '' && (
        <Card>
          <Column gap="xs">
            <AppText variant="caption" color="muted">
              {t('safety.report.includedMessages', { count: REPORT_CONTEXT_MESSAGES })}
            </AppText>
            <AppText numberOfLines={2}>{messageText}</AppText>
          </Column>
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
    </>
  );
}

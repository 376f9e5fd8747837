import { zodResolver } from '@hookform/resolvers/zod';
import { newReport, type NewReport } from '@tuleruta/contract/schemas/safety';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useApiMutation } from '../use-api-mutation';
import { useFormField, type FieldProps } from '../use-form-field';

export type ReportSubject = Pick<NewReport, 'userId' | 'routeId' | 'messageId'>;

export interface ReportForm {
  reason: FieldProps<NewReport['reason']>;
  details: FieldProps<string>;
  isSending: boolean;
  error: Error | null;
  sendReport(): void;
}

export function useReportForm(subject: ReportSubject, onSent: () => void): ReportForm {
  const [clientId] = useState(randomUUID);
  const report = useApiMutation('POST /api/reports', { onSuccess: onSent });
  const { control, handleSubmit } = useForm<NewReport>({
    resolver: zodResolver(newReport),
    defaultValues: subject,
  });
  const reason = useFormField(control, 'reason');
  const details = useFormField(control, 'details');

  return {
    reason,
    details: { ...details, value: details.value ?? '' },
    isSending: report.isPending,
    error: report.error,
    sendReport: handleSubmit((values) => report.mutate({ body: { ...values, clientId } })),
  };
}

import { translateReason } from '@tuleruta/contract/preset-reasons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/services/language';
import { QuotedText } from './quoted-text';

/** Why a request ended. Renders nothing without a `reason`. */
export function QuotedReason({ reason }: { reason: string | null }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <QuotedText label={t('requests.reason')} text={reason && translateReason(reason, language)} />
  );
}

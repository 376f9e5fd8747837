import type { Language } from '@tuleruta/contract/language';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/shared/field';
import { LanguagePicker } from '@/components/shared/language-picker';
import { useAccount } from '@/contexts/account';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useProfileUpdate } from '@/hooks/use-profile-update';
import { setLanguage, useLanguage } from '@/services/language';

export function LanguageSetting(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { language: savedLanguage } = useAccount();
  const update = useProfileUpdate({ onError: () => setLanguage(savedLanguage) });
  const errorMessage = useErrorMessage(update.error);

  function changeLanguage(newLanguage: Language): void {
    setLanguage(newLanguage);
    update.mutate({ body: { language: newLanguage } });
  }

  return (
    <Field label={t('common.language')} hint={t('settings.languageHint')} error={errorMessage}>
      <LanguagePicker value={language} onChange={changeLanguage} />
    </Field>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { ChoiceRow } from '@/components/shared/choice-row';
import { Field } from '@/components/shared/field';
import { TextField } from '@/components/shared/text-field';
import { useAccount } from '@/contexts/account';
import type { ContactChangeForm } from '@/hooks/account/use-contact-change';
import { formatContact } from '@/utils/format-contact';

const INPUT_PROPS = {
  phone: { icon: 'call-outline', inputMode: 'tel', autoComplete: 'tel' },
  email: { icon: 'mail-outline', inputMode: 'email', autoComplete: 'email' },
} as const;

export function NewContactFields({
  kind,
  form,
}: {
  kind: 'phone' | 'email';
  form: ContactChangeForm;
}): ReactNode {
  const { t } = useTranslation();
  const { email, phone } = useAccount();
  return (
    <>
      <AppText color="muted">{t('settings.contact.explanation')}</AppText>
      <TextField
        label={t(`settings.contact.new.${kind}`)}
        {...INPUT_PROPS[kind]}
        {...form.contact}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.sendCodes}
      />
      {email !== null && phone !== null && (
        <Field label={t('settings.contact.via')}>
          <ChoiceRow
            role="radio"
            label={formatContact(email)}
            value={form.via.value === 'email'}
            onChange={() => form.via.onChange('email')}
          />
          <ChoiceRow
            role="radio"
            label={formatContact(phone)}
            value={form.via.value === 'sms'}
            onChange={() => form.via.onChange('sms')}
          />
        </Field>
      )}
    </>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/settings/form-screen';
import { NewContactFields } from '@/components/settings/new-contact-fields';
import { Button } from '@/components/shared/button';
import { CodeField } from '@/components/shared/code-field';
import { useContactChange } from '@/hooks/account/use-contact-change';
import { formatContact } from '@/utils/format-contact';

export default function ContactScreen(): ReactNode {
  const { t } = useTranslation();
  const kind = useLocalSearchParams<{ kind?: string }>().kind === 'phone' ? 'phone' : 'email';
  const form = useContactChange();
  const title = t(`settings.contact.${kind}`);

  if (!form.sentCodes) {
    return (
      <FormScreen
        title={title}
        form={form}
        submitLabel={t('settings.contact.sendCodes')}
        onSubmit={form.sendCodes}
      >
        <NewContactFields kind={kind} form={form} />
      </FormScreen>
    );
  }
  return (
    <FormScreen title={title} form={form} onSubmit={form.confirmCodes}>
      <CodeField
        label={t('settings.contact.codeFor', {
          contact: formatContact(form.sentCodes.current.sentTo),
        })}
        {...form.currentCode}
      />
      <CodeField
        label={t('settings.contact.codeFor', {
          contact: formatContact(form.sentCodes.next.sentTo),
        })}
        {...form.newCode}
      />
      <Button variant="text" label={t('settings.contact.startOver')} onPress={form.editContact} />
    </FormScreen>
  );
}

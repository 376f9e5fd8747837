import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '@/components/shared/menu-group';
import { MenuRow } from '@/components/shared/menu-row';
import { useAccount } from '@/contexts/account';
import { featuresQuery } from '@/services/api/account';
import { formatContact } from '@/utils/format-contact';

export function ContactGroup(): ReactNode {
  const { t } = useTranslation();
  const { phone, email } = useAccount();
  const { data: features } = useQuery(featuresQuery);
  return (
    <MenuGroup title={t('settings.groups.signIn')}>
      {(phone !== null || features?.sms) && (
        <MenuRow
          icon="call-outline"
          label={t('settings.contact.phone')}
          description={phone ? formatContact(phone) : t('settings.contact.missing')}
          onPress={() => router.navigate('/settings/contact?kind=phone')}
        />
      )}
      <MenuRow
        icon="mail-outline"
        label={t('settings.contact.email')}
        description={email ? formatContact(email) : t('settings.contact.missing')}
        onPress={() => router.navigate('/settings/contact?kind=email')}
      />
    </MenuGroup>
  );
}

import { useQuery } from '@tanstack/react-query';
import { notificationSettings, type NotificationSettings } from '@tuleruta/contract/schemas/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '@/components/shared/banner';
import { MenuGroup } from '@/components/shared/menu-group';
import { Screen } from '@/components/shared/screen';
import { ScrollPage } from '@/components/shared/scroll-page';
import { SwitchRow } from '@/components/shared/switch-row';
import { TopBar } from '@/components/shared/top-bar';
import { useAccount } from '@/contexts/account';
import { useServices } from '@/contexts/services';
import { useNotificationSettings } from '@/hooks/account/use-notification-settings';
import { useIsOnline } from '@/hooks/use-is-online';
import { featuresQuery } from '@/services/api/account';

const SETTING_NAMES = notificationSettings.keyof().options;
const MAIL_SETTINGS = SETTING_NAMES.filter((name) => name.endsWith('ByMail'));
const KIND_SETTINGS = SETTING_NAMES.filter((name) => !MAIL_SETTINGS.includes(name));

export default function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { email } = useAccount();
  const { push } = useServices();
  const { data: features } = useQuery(featuresQuery);
  const isOnline = useIsOnline();
  const { settings, error, changeSetting } = useNotificationSettings();

  const renderSwitch = (name: keyof NotificationSettings): ReactNode => (
    <SwitchRow
      key={name}
      label={t(`settings.notifications.switches.${name}.label`)}
      description={t(`settings.notifications.switches.${name}.description`)}
      value={settings[name]}
      disabled={!isOnline}
      onChange={(isEnabled) => changeSetting(name, isEnabled)}
    />
  );

  const footer = isOnline ? (
    error && <ErrorBanner error={error} />
  ) : (
    <Banner tone="neutral" message={t('settings.notifications.offline')} />
  );

  return (
    <Screen footer={footer}>
      <TopBar title={t('settings.notifications.title')} />
      <ScrollPage>
        {(!push || features?.push === false) && (
          <Banner message={t('settings.notifications.noPush')} />
        )}
        <MenuGroup title={t('settings.notifications.pushGroup')}>
          {KIND_SETTINGS.map(renderSwitch)}
        </MenuGroup>
        <MenuGroup title={t(`settings.notifications.mailGroup.${email ? 'email' : 'sms'}`)}>
          {MAIL_SETTINGS.map(renderSwitch)}
        </MenuGroup>
      </ScrollPage>
    </Screen>
  );
}

import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AboutGroup } from '@/components/settings/about-group';
import { ContactGroup } from '@/components/settings/contact-group';
import { LanguageSetting } from '@/components/settings/language-setting';
import { PrivacyGroup } from '@/components/settings/privacy-group';
import { SignOutButton } from '@/components/settings/sign-out-button';
import { AppText } from '@/components/shared/app-text';
import { MenuGroup } from '@/components/shared/menu-group';
import { MenuRow } from '@/components/shared/menu-row';
import { Screen } from '@/components/shared/screen';
import { ScrollPage } from '@/components/shared/scroll-page';
import { TopBar } from '@/components/shared/top-bar';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <TopBar title={t('settings.title')} />
      <ScrollPage>
        <LanguageSetting />
        <MenuGroup>
          <MenuRow
            icon="notifications-outline"
            label={t('settings.notifications.title')}
            onPress={() => router.navigate('/settings/notifications')}
          />
        </MenuGroup>
        <ContactGroup />
        <PrivacyGroup />
        <AboutGroup />
        <SignOutButton />
        <AppText variant="caption" color="muted" centered>
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </ScrollPage>
    </Screen>
  );
}

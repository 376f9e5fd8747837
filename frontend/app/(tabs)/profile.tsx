import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CarMenuRow } from '@/components/profile/car-menu-row';
import { IdentityCard } from '@/components/profile/identity-card';
import { StaffMenuRow } from '@/components/profile/staff-menu-row';
import { SignOutButton } from '@/components/settings/sign-out-button';
import { MenuGroup } from '@/components/shared/menu-group';
import { MenuRow } from '@/components/shared/menu-row';
import { Screen } from '@/components/shared/screen';
import { ScrollPage } from '@/components/shared/scroll-page';
import { TabHero } from '@/components/tabs/tab-hero';
import { useAccount } from '@/contexts/account';

export default function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { isStaff } = useAccount();
  return (
    <Screen>
      <ScrollPage hero={<TabHero title={t('profile.title')} />}>
        <IdentityCard />
        <MenuGroup>
          <MenuRow
            icon="create-outline"
            label={t('profile.edit')}
            onPress={() => router.navigate('/settings/profile')}
          />
          <MenuRow
            icon="settings-outline"
            label={t('settings.title')}
            description={t('settings.summary')}
            onPress={() => router.navigate('/settings')}
          />
          {isStaff && <StaffMenuRow />}
        </MenuGroup>
        <MenuGroup title={t('profile.groups.rides')}>
          <MenuRow
            icon="calendar-outline"
            label={t('week.title')}
            onPress={() => router.navigate('/week')}
          />
          <MenuRow
            icon="ribbon-outline"
            label={t('history.title')}
            onPress={() => router.navigate('/history')}
          />
        </MenuGroup>
        <MenuGroup title={t('profile.groups.driving')}>
          <CarMenuRow />
          <MenuRow
            icon="star-outline"
            label="TuleRuta Pro"
            description={t('profile.proSummary')}
            onPress={() => router.navigate('/pro')}
          />
        </MenuGroup>
        <SignOutButton />
      </ScrollPage>
    </Screen>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '@/components/shared/menu-group';
import { MenuRow } from '@/components/shared/menu-row';
import { useLanguage } from '@/services/language';
import { openPublicPage } from '@/services/public-pages';
import { CreditsSheet } from './credits-sheet';

const PAGES = [
  { page: 'support', icon: 'help-buoy-outline' },
  { page: 'terms', icon: 'document-text-outline' },
  { page: 'privacy', icon: 'lock-closed-outline' },
] as const;

export function AboutGroup(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [areCreditsOpen, setAreCreditsOpen] = useState(false);
  return (
    <>
      <MenuGroup title={t('settings.groups.about')}>
        {PAGES.map(({ page, icon }) => (
          <MenuRow
            key={page}
            icon={icon}
            label={t(`common.pages.${page}`)}
            onPress={() => openPublicPage(page, language)}
          />
        ))}
        <MenuRow
          icon="heart-outline"
          label={t('credits.title')}
          onPress={() => setAreCreditsOpen(true)}
        />
      </MenuGroup>
      {areCreditsOpen && <CreditsSheet onClose={() => setAreCreditsOpen(false)} />}
    </>
  );
}

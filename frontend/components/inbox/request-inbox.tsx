import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollPage } from '@/components/shared/scroll-page';
import { RoleHero } from '@/components/tabs/role-hero';

export function RequestInbox(): ReactNode {
  const { t } = useTranslation();
  return <ScrollPage hero={<RoleHero title={t('common.tabs.requests')} />} />;
}

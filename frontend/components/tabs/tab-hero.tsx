import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeBell } from '@/components/notices/notice-bell';
import { Hero } from '@/components/shared/hero';
import { useAccount } from '@/contexts/account';

export function TabHero({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const { t } = useTranslation();
  const { displayName } = useAccount();
  return (
    <Hero
      eyebrow={t('common.greeting', { name: displayName })}
      title={title}
      trailing={<NoticeBell />}
    >
      {children}
    </Hero>
  );
}

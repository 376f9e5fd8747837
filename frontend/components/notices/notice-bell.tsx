import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/shared/icon-button';
import { useBadges } from '@/hooks/use-badges';
import { NoticeSheet } from './notice-sheet';

export function NoticeBell(): ReactNode {
  const { t } = useTranslation();
  const { notices: count } = useBadges();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('notices.title');
  return (
    <>
      <IconButton
        variant="header"
        icon="notifications-outline"
        label={count > 0 ? t('common.tabs.withCount', { label, count }) : label}
        badgeCount={count}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <NoticeSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

import type { Notice } from '@tuleruta/contract/schemas/notices';
import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '@/components/shared/bottom-sheet';
import { Button } from '@/components/shared/button';
import { EmptyState } from '@/components/shared/empty-state';
import { PagedList } from '@/components/shared/paged-list';
import { useNotices } from '@/hooks/notices/use-notices';
import { openNotice } from '@/services/open-notice';
import { NoticeCard } from './notice-card';

export function NoticeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { query, notices } = useNotices();
  const pathname = usePathname();

  function selectNotice(notice: Notice): void {
    onClose();
    openNotice(notice, pathname);
  }

  function openSettings(): void {
    onClose();
    router.navigate('/settings/notifications');
  }

  return (
    <BottomSheet fullHeight title={t('notices.title')} onClose={onClose}>
      <PagedList
        query={query}
        items={notices}
        getKey={(notice) => notice.id}
        renderItem={(notice) => <NoticeCard notice={notice} onPress={() => selectNotice(notice)} />}
        empty={
          <EmptyState
            subject="notices"
            title={t('notices.empty.title')}
            message={t('notices.empty.body')}
          >
            <Button variant="outlined" label={t('notices.settings')} onPress={openSettings} />
          </EmptyState>
        }
      />
    </BottomSheet>
  );
}

import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Notice } from '@tuleruta/contract/schemas/notices';
import { useEffect, useState } from 'react';
import { useIsAppActive } from '@/hooks/use-is-app-active';
import { useIsOnline } from '@/hooks/use-is-online';
import { getNoticesQuery } from '@/services/api/notices';
import { useLanguage } from '@/services/language';
import { markNoticesSeen } from '@/services/open-notice';

interface NoticeList {
  query: UseInfiniteQueryResult<Notice[]>;
  notices: Notice[] | undefined;
}

const getUnseenIds = (notices: Notice[] = []): string[] =>
  notices.filter(({ seen }) => !seen).map(({ id }) => id);

/** Marks the loaded notices as seen on the server, but reports them as unseen until unmounted. */
export function useNotices(): NoticeList {
  const query = useInfiniteQuery(getNoticesQuery(useLanguage()));
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const [newIds, setNewIds] = useState<string[]>([]);

  const addedIds = getUnseenIds(query.data).filter((id) => !newIds.includes(id));
  if (addedIds.length > 0) setNewIds([...newIds, ...addedIds]);

  // Marking cancels a notice's e-mail and shows its sender "seen", so it needs the foreground.
  useEffect(() => {
    const unseenIds = getUnseenIds(query.data);
    if (isAppActive && isOnline && unseenIds.length > 0) markNoticesSeen(unseenIds);
  }, [query.data, isAppActive, isOnline]);

  const notices = query.data?.map((notice) => ({ ...notice, seen: !newIds.includes(notice.id) }));
  return { query, notices };
}

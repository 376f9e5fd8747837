import { getNoticeLink, toHref } from '@tuleruta/contract/notice-links';
import type { PushPayload } from '@tuleruta/contract/schemas/notices';
import { router, type Href } from 'expo-router';
import { callApi } from './api/client';
import { invalidateTopics } from './api/invalidation';
import { setRole } from './session';

const TAB_PATHS = ['/', '/requests', '/chats', '/profile'];

/** A failure is ignored: the notices stay unseen, and the next viewing marks them. */
export function markNoticesSeen(ids: string[]): void {
  callApi('POST /api/notices/seen', { body: { ids } })
    .then(() => invalidateTopics(['notices']))
    .catch(() => undefined);
}

/** Opens the screen that a notice or a push is about, in the role that it concerns. */
export function openNotice(target: PushPayload['data'], currentPath: string): void {
  const link = getNoticeLink(target);
  const href = toHref(link) as Href;
  setRole(target.role);
  if (target.noticeId) markNoticesSeen([target.noticeId]);
  // From a pushed screen, `navigate` would stack a second set of tabs. `router.canDismiss()` cannot
  // detect that case, since it is false on a screen that a link opened.
  if (TAB_PATHS.includes(link.path) && !TAB_PATHS.includes(currentPath)) router.dismissTo(href);
  else router.navigate(href);
}

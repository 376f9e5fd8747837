import { useGlobalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { markNoticesSeen } from '@/services/open-notice';
import { setRole } from '@/services/session';

/**
 * Applies the `as` and `notice` parameters of a link in an e-mail or a text. It is a component
 * because it renders again on every navigation, which the root layout should not.
 */
export function NoticeLinkHandler(): null {
  const { as: role, notice: noticeId } = useGlobalSearchParams<{ as?: string; notice?: string }>();

  useEffect(() => {
    if (role === 'rider' || role === 'driver') setRole(role);
    if (noticeId) markNoticesSeen([noticeId]);
  }, [role, noticeId]);

  return null;
}

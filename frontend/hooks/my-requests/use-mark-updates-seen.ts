import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useApiMutation } from '@/hooks/use-api-mutation';
import { useBadges } from '@/hooks/use-badges';
import { useIsAppActive } from '@/hooks/use-is-app-active';
import { useIsOnline } from '@/hooks/use-is-online';

/**
 * Marks the answers to the rider's requests as seen while an up-to-date list is on screen.
 * That cancels their e-mails, so it must not happen in the background.
 */
export function useMarkUpdatesSeen(isListCurrent: boolean): void {
  const { requestUpdates: updateCount } = useBadges();
  const isScreenFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const { mutate: markUpdatesSeen } = useApiMutation('POST /api/notices/request-updates/seen', {
    invalidates: ['notices'],
  });
  const isViewing = isListCurrent && isScreenFocused && isAppActive && isOnline;

  useEffect(() => {
    if (isViewing && updateCount > 0) markUpdatesSeen({});
  }, [isViewing, updateCount, markUpdatesSeen]);
}

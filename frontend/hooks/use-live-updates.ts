import { useIsRestoring } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '@/contexts/account';
import { startLiveUpdates } from '@/services/socket/live-updates';

/** Keeps the socket open while signed in. It starts once the stored cache is there to update. */
export function useLiveUpdates(): void {
  const { id: userId } = useAccount();
  const isRestoring = useIsRestoring();
  useEffect(() => (isRestoring ? undefined : startLiveUpdates(userId)), [isRestoring, userId]);
}

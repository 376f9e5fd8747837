import { useEffect } from 'react';
import { useIsOnline } from '@/hooks/use-is-online';
import { retryVerification } from '@/services/purchases';

/** Sends a paid but unverified receipt again, at launch and whenever the connection returns. */
export function useReceiptRetry(): void {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) retryVerification();
  }, [isOnline]);
}

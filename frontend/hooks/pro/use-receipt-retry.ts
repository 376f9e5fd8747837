import { useEffect, useEffectEvent } from 'react';
import { useIsOnline } from '@/hooks/use-is-online';
import { useUnverifiedReceipt, verifyReceipt } from '@/services/purchases';

/** Sends a paid but unverified receipt again, at launch and whenever the connection returns. */
export function useReceiptRetry(): void {
  const isOnline = useIsOnline();
  const receipt = useUnverifiedReceipt();
  const retryVerification = useEffectEvent(() => {
    // On failure the receipt stays stored, and the Pro screen offers a manual retry.
    if (receipt) verifyReceipt(receipt).catch(() => undefined);
  });

  useEffect(() => {
    if (isOnline) retryVerification();
  }, [isOnline]);
}

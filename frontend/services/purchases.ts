// Takes receipts from the store to the server, which alone decides who is Pro.

import type { Plan, Subscription } from '@tuleruta/contract/schemas/subscriptions';
import { openURL } from 'expo-linking';
import { AppState } from 'react-native';
import { isTransientError } from './api/api-error';
import { callApi } from './api/client';
import { invalidateTopics } from './api/invalidation';
import type { BillingService } from './billing';
import { createAccountStore } from './storage/persisted-store';

export type PurchaseOutcome =
  'purchased' | 'restored' | 'cancelled' | 'refused' | 'nothingToRestore';

// Persisted, so that a payment survives a lost connection or a restart before its verification.
const useReceiptStore = createAccountStore<{ receipt: string | null }>('unverified-receipt', {
  receipt: null,
});

export const useUnverifiedReceipt = (): string | null => useReceiptStore((state) => state.receipt);

function forgetReceipt(receipt: string): void {
  if (useReceiptStore.getState().receipt === receipt) useReceiptStore.setState({ receipt: null });
}

async function verifyReceipt(receipt: string): Promise<Subscription> {
  try {
    const subscription = await callApi('POST /api/subscription', { body: { receipt } });
    await invalidateTopics(['subscription', 'me']);
    forgetReceipt(receipt);
    return subscription;
  } catch (error) {
    if (!isTransientError(error)) forgetReceipt(receipt);
    throw error;
  }
}

export function retryVerification(): void {
  const { receipt } = useReceiptStore.getState();
  // After a transient failure the receipt stays stored, and the Pro screen offers a manual retry.
  if (receipt) verifyReceipt(receipt).catch(() => undefined);
}

export async function purchasePlan(billing: BillingService, plan: Plan): Promise<PurchaseOutcome> {
  const result = await billing.purchase(plan);
  if (result.outcome !== 'purchased') return result.outcome;
  useReceiptStore.setState({ receipt: result.receipt });
  await verifyReceipt(result.receipt);
  return 'purchased';
}

export async function restorePurchase(billing: BillingService): Promise<PurchaseOutcome> {
  const receipt = useReceiptStore.getState().receipt ?? (await billing.restore());
  if (!receipt) return 'nothingToRestore';
  const { status } = await verifyReceipt(receipt);
  return status === 'expired' ? 'nothingToRestore' : 'restored';
}

async function verifyLatestReceipt(billing: BillingService): Promise<void> {
  const { receipt } = await billing.getStatus();
  if (receipt) await verifyReceipt(receipt);
}

/** Verifies again on return, so that a cancellation or a new payment method shows at once. */
export async function openStoreSettings(billing: BillingService): Promise<void> {
  const { manageUrl } = await billing.getStatus();
  await openURL(manageUrl);
  const listener = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    listener.remove();
    // On failure, the server's hourly check finds the change.
    verifyLatestReceipt(billing).catch(() => undefined);
  });
}

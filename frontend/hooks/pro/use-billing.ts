import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/services';
import { featuresQuery } from '@/services/api/account';
import type { BillingService } from '@/services/billing';

/** The store, if this build has one and the server is known to verify its receipts. */
export function useBilling(): BillingService | undefined {
  const { billing } = useServices();
  const { data: features } = useQuery(featuresQuery);
  return features?.billing ? billing : undefined;
}

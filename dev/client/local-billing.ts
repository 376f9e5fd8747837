// A stand-in for the app store on the device. Its purchases are kept by the dev server.

import type { BillingService } from '@/services/billing';
import { createDeviceStore } from '@/services/storage/persisted-store';
import { API_URL } from '@/constants/config';
import { callDevRoute } from './dev-api';

export const useLocalBillingStore = createDeviceStore('dev.billing', {
  receipt: null as string | null,
  refusesPurchases: false,
});

export const localBilling: BillingService = {
  getPlans: async () => [
    { plan: 'monthly', priceDollars: 2.99 },
    { plan: 'yearly', priceDollars: 24.99 },
  ],

  async purchase(plan) {
    if (useLocalBillingStore.getState().refusesPurchases) return { outcome: 'refused' };
    const { receipt } = await callDevRoute<{ receipt: string }>('/dev/store/purchases', { plan });
    useLocalBillingStore.setState({ receipt });
    return { outcome: 'purchased', receipt };
  },

  restore: async () => useLocalBillingStore.getState().receipt,

  getStatus: async () => ({
    receipt: useLocalBillingStore.getState().receipt,
    manageUrl: `${API_URL}/dev/store`,
  }),
};

// The optional services that an entry point passes to the app.

import { createContext, use } from 'react';
import type { BillingService } from '@/services/billing';
import type { PushService } from '@/services/push';

export interface AppServices {
  push?: PushService;
  billing?: BillingService;
}

export const ServicesContext = createContext<AppServices>({});

export const useServices = (): AppServices => use(ServicesContext);

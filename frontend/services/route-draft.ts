// A new route that is neither saved nor discarded. Stored, since the system may end the app.

import type { RouteFormValues } from '@/utils/route-form';
import { createAccountStore } from './storage/persisted-store';

const draftStore = createAccountStore<{ values: RouteFormValues | null }>('route-draft', {
  values: null,
});

export const getRouteDraft = (): RouteFormValues | null => draftStore.getState().values;

export function setRouteDraft(values: RouteFormValues): void {
  draftStore.setState({ values });
}

export function clearRouteDraft(): void {
  draftStore.setState({ values: null });
}

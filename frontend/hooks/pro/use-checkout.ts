import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Plan } from '@tuleruta/contract/schemas/subscriptions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '@/hooks/use-error-message';
import { ApiError } from '@/services/api/api-error';
import type { BillingService, PlanOffer } from '@/services/billing';
import { purchasePlan, restorePurchase, useUnverifiedReceipt } from '@/services/purchases';
import { showToast } from '@/services/toast';

export interface Checkout {
  offersQuery: UseQueryResult<PlanOffer[]>;
  selectedOffer: PlanOffer | undefined;
  selectPlan: (plan: Plan) => void;
  buyPlan: (plan: Plan) => void;
  restorePurchases: () => void;
  hasUnverifiedReceipt: boolean;
  isPending: boolean;
  failureMessage: string | undefined;
}

export function useCheckout(billing: BillingService): Checkout {
  const { t } = useTranslation();
  const [selectedPlan, selectPlan] = useState<Plan>('monthly');
  const hasUnverifiedReceipt = useUnverifiedReceipt() !== null;
  const offersQuery = useQuery({
    queryKey: ['static', 'store-offers'],
    queryFn: () => billing.getPlans(),
  });
  const offers = offersQuery.data ?? [];

  const {
    mutate,
    data: outcome,
    error,
    isPending,
  } = useMutation({
    mutationFn: (action: Plan | 'restore') =>
      action === 'restore' ? restorePurchase(billing) : purchasePlan(billing, action),
    onSuccess: (result) => {
      if (result === 'purchased' || result === 'restored') showToast(t(`pro.outcomes.${result}`));
    },
  });
  const errorMessage = useErrorMessage(error);

  function getFailureMessage(): string | undefined {
    if (outcome === 'refused' || outcome === 'nothingToRestore')
      return t(`pro.outcomes.${outcome}`);
    if (error && !(error instanceof ApiError)) return t('pro.storeUnavailable');
    return errorMessage;
  }

  return {
    offersQuery,
    selectedOffer: offers.find(({ plan }) => plan === selectedPlan) ?? offers[0],
    selectPlan,
    buyPlan: (plan) => mutate(plan),
    restorePurchases: () => mutate('restore'),
    hasUnverifiedReceipt,
    isPending,
    failureMessage: getFailureMessage(),
  };
}

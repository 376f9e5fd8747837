import type { ProStatus } from '@tuleruta/contract/schemas/subscriptions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { Banner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { Chip } from '@/components/shared/chip';
import { QueryFallback } from '@/components/shared/query-fallback';
import { useCheckout, type Checkout } from '@/hooks/pro/use-checkout';
import { useFormatters } from '@/hooks/use-formatters';
import type { BillingService } from '@/services/billing';
import { PlanPicker } from './plan-picker';
import { ProPage } from './pro-page';

function Offers({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { offersQuery, selectedOffer, selectPlan } = checkout;

  if (offersQuery.isPending) return <QueryFallback query={offersQuery} />;
  if (!offersQuery.data || !selectedOffer) {
    return (
      <Banner tone="error" message={t('pro.storeUnavailable')}>
        <Chip label={t('common.retry')} onPress={() => offersQuery.refetch()} />
      </Banner>
    );
  }
  const { plan, priceDollars } = selectedOffer;
  return (
    <>
      <PlanPicker offers={offersQuery.data} value={plan} onChange={selectPlan} />
      <AppText variant="caption" color="muted" centered>
        {t(`pro.plans.${plan}.renewal`, { price: formatPrice(priceDollars) })}{' '}
        {t('pro.cancelTerms')}
      </AppText>
    </>
  );
}

function CheckoutFooter({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { selectedOffer, failureMessage, isPending } = checkout;

  // The driver has paid, so a second purchase must not be offered.
  if (checkout.hasUnverifiedReceipt) {
    return (
      <>
        {!isPending && <Banner tone="warning" icon="time-outline" message={t('pro.unverified')} />}
        <Button
          label={t('pro.activate')}
          loading={isPending}
          requiresConnection
          onPress={checkout.restorePurchases}
        />
      </>
    );
  }
  return (
    <>
      {failureMessage !== undefined && <Banner tone="error" message={failureMessage} />}
      <Button
        label={
          selectedOffer
            ? t(`pro.plans.${selectedOffer.plan}.subscribe`, {
                price: formatPrice(selectedOffer.priceDollars),
              })
            : t('pro.subscribe')
        }
        disabled={!selectedOffer}
        loading={isPending}
        requiresConnection
        onPress={() => selectedOffer && checkout.buyPlan(selectedOffer.plan)}
      />
    </>
  );
}

interface CheckoutPageProps {
  billing: BillingService;
  status: ProStatus;
}

export function CheckoutPage({ billing, status }: CheckoutPageProps): ReactNode {
  const { t } = useTranslation();
  const checkout = useCheckout(billing);
  return (
    <ProPage status={status} footer={<CheckoutFooter checkout={checkout} />}>
      <Offers checkout={checkout} />
      <Button
        compact
        variant="outlined"
        label={t('pro.restore')}
        disabled={checkout.isPending}
        requiresConnection
        onPress={checkout.restorePurchases}
      />
    </ProPage>
  );
}

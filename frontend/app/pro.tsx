import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckoutPage } from '@/components/pro/checkout-page';
import { ManageSubscription } from '@/components/pro/manage-subscription';
import { ProPage } from '@/components/pro/pro-page';
import { Banner } from '@/components/shared/banner';
import { QueryFallback } from '@/components/shared/query-fallback';
import { useServices } from '@/contexts/services';
import { featuresQuery } from '@/services/api/account';
import { proStatusQuery } from '@/services/api/subscription';
import { isSubscribed } from '@/utils/pro-status';

export default function ProScreen(): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const features = useQuery(featuresQuery);
  const proStatus = useQuery(proStatusQuery);
  const status = proStatus.data;

  if (!status || !features.data) {
    return (
      <ProPage status={status}>
        <QueryFallback query={status ? features : proStatus} />
      </ProPage>
    );
  }
  if (isSubscribed(status)) {
    return (
      <ProPage status={status}>
        <ManageSubscription />
      </ProPage>
    );
  }
  // A sale needs a store in this build, and a server that verifies its receipts.
  if (billing && features.data.billing) return <CheckoutPage billing={billing} status={status} />;
  return (
    <ProPage status={status}>
      <Banner tone="neutral" message={t('pro.notOnSale')} />
    </ProPage>
  );
}

import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { CheckoutPage } from '@/components/pro/checkout-page';
import { ManageSubscription } from '@/components/pro/manage-subscription';
import { NotOnSaleBanner } from '@/components/pro/pro-banners';
import { ProPage } from '@/components/pro/pro-page';
import { QueryFallback } from '@/components/shared/query-fallback';
import { useBilling } from '@/hooks/pro/use-billing';
import { featuresQuery } from '@/services/api/account';
import { proStatusQuery } from '@/services/api/subscription';
import { isSubscribed } from '@/utils/pro-status';

export default function ProScreen(): ReactNode {
  const billing = useBilling();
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
  if (billing && !isSubscribed(status)) return <CheckoutPage billing={billing} status={status} />;
  return (
    <ProPage status={status}>
      {isSubscribed(status) ? <ManageSubscription /> : <NotOnSaleBanner />}
    </ProPage>
  );
}

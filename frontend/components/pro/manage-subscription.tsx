import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { Banner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { useServices } from '@/contexts/services';
import { openStoreSettings } from '@/services/purchases';

export function ManageSubscription(): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { mutate, isPending, isError } = useMutation({ mutationFn: openStoreSettings });

  if (!billing) return <Banner tone="neutral" message={t('pro.manageElsewhere')} />;
  return (
    <>
      {isError && <Banner tone="error" message={t('pro.storeUnavailable')} />}
      <Button
        variant="outlined"
        icon="open-outline"
        label={t('pro.manage')}
        loading={isPending}
        onPress={() => mutate(billing)}
      />
      <AppText variant="caption" color="muted" centered>
        {t('pro.cancelTerms')}
      </AppText>
    </>
  );
}

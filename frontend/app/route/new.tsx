import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RouteLimitBanner } from '@/components/pro/pro-banners';
import { DriverConfirmationDialog } from '@/components/route-editor/driver-confirmation-dialog';
import { RouteForm } from '@/components/route-editor/route-form';
import { useRouteCreation } from '@/hooks/routes/use-route-creation';
import { useRouteForm } from '@/hooks/routes/use-route-form';
import { createFormValues } from '@/utils/route-form';

export default function NewRouteScreen(): ReactNode {
  const { t } = useTranslation();
  const prefillParams = useLocalSearchParams();
  const form = useRouteForm(createFormValues(prefillParams));
  const creation = useRouteCreation(form);

  return (
    <RouteForm
      form={form}
      title={t('routeEditor.newTitle')}
      saveLabel={t('routeEditor.saveRoute')}
      notice={creation.showsLimitNotice && <RouteLimitBanner />}
      mutation={creation}
      onSave={creation.saveRoute}
    >
      {creation.driverConfirmation && <DriverConfirmationDialog {...creation.driverConfirmation} />}
    </RouteForm>
  );
}

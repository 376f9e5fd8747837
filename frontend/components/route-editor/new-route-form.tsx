import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RouteLimitBanner } from '@/components/pro/pro-banners';
import { useRouteCreation } from '@/hooks/routes/use-route-creation';
import { useRouteForm } from '@/hooks/routes/use-route-form';
import { clearRouteDraft } from '@/services/route-draft';
import type { RouteFormValues } from '@/utils/route-form';
import { DriverConfirmationDialog } from './driver-confirmation-dialog';
import { RouteForm } from './route-form';

interface NewRouteFormProps {
  defaultValues: RouteFormValues;
  /** Shown above the fields. */
  notice?: ReactNode;
}

export function NewRouteForm({ defaultValues, notice }: NewRouteFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useRouteForm(defaultValues);
  const creation = useRouteCreation(form);

  return (
    <RouteForm
      form={form}
      title={t('routeEditor.newTitle')}
      saveLabel={t('routeEditor.saveRoute')}
      notice={
        <>
          {creation.showsLimitNotice && <RouteLimitBanner />}
          {notice}
        </>
      }
      mutation={creation}
      onSave={creation.saveRoute}
      onDiscard={clearRouteDraft}
    >
      {creation.driverConfirmation && <DriverConfirmationDialog {...creation.driverConfirmation} />}
    </RouteForm>
  );
}

import type { Route, RouteFields } from '@tuleruta/contract/schemas/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RiderWarningDialog } from '@/components/my-routes/rider-warning-dialog';
import { ErrorBanner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { useRouteDeletion } from '@/hooks/routes/use-route-deletion';
import { useRouteForm } from '@/hooks/routes/use-route-form';
import { useRouteUpdate } from '@/hooks/routes/use-route-update';
import { showToast } from '@/services/toast';
import { getRouteChanges, hasChanges } from '@/utils/route-changes';
import { convertToFormValues } from '@/utils/route-form';
import { RouteForm } from './route-form';

/** Sends only what differs from `route`, so a concurrent change from another device survives. */
export function EditRouteForm({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const form = useRouteForm(convertToFormValues(route));
  const deletion = useRouteDeletion(form.finishEditing);
  const update = useRouteUpdate(route.id, {
    onSuccess: () => {
      showToast(t('routeEditor.savedToast'));
      form.finishEditing();
    },
    onError: form.handleRefusal,
  });

  function saveRoute(fields: RouteFields): void {
    const changes = getRouteChanges(route, fields, update.lastInput);
    if (hasChanges(changes)) update.submitChange(changes);
    else form.finishEditing();
  }

  return (
    <RouteForm
      form={form}
      title={t('routeEditor.editTitle')}
      saveLabel={t('routeEditor.saveChanges')}
      mutation={update}
      onSave={saveRoute}
    >
      <ErrorBanner error={deletion.error} />
      <Button
        variant="dangerOutlined"
        icon="trash-outline"
        label={t('myRoutes.delete')}
        loading={deletion.isPending}
        disabled={update.isPending}
        requiresConnection
        onPress={() => deletion.submitChange(route.id)}
      />
      {update.warning && <RiderWarningDialog action="edit" {...update.warning} />}
      {deletion.warning && <RiderWarningDialog action="delete" {...deletion.warning} />}
    </RouteForm>
  );
}

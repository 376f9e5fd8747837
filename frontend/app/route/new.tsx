import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NewRouteForm } from '@/components/route-editor/new-route-form';
import { Banner } from '@/components/shared/banner';
import { Chip } from '@/components/shared/chip';
import { clearRouteDraft, getRouteDraft } from '@/services/route-draft';
import { createFormValues } from '@/utils/route-form';

export default function NewRouteScreen(): ReactNode {
  const { t } = useTranslation();
  const prefillParams = useLocalSearchParams();
  const [restoredDraft, setRestoredDraft] = useState(getRouteDraft);

  function discardDraft(): void {
    clearRouteDraft();
    setRestoredDraft(null);
  }

  if (!restoredDraft) return <NewRouteForm defaultValues={createFormValues(prefillParams)} />;
  return (
    <NewRouteForm
      key="restored-draft"
      defaultValues={restoredDraft}
      notice={
        <Banner icon="create-outline" message={t('routeEditor.draft.restored')}>
          <Chip label={t('routeEditor.draft.startOver')} onPress={discardDraft} />
        </Banner>
      }
    />
  );
}

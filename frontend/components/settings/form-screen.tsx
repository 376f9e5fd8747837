import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { Screen } from '@/components/shared/screen';
import { ScrollPage } from '@/components/shared/scroll-page';
import { TopBar } from '@/components/shared/top-bar';
import { UnsavedChangesGuard } from '@/components/shared/unsaved-changes-guard';

interface FormScreenProps extends PropsWithChildren {
  title: string;
  form: { hasChanges: boolean; isSaving: boolean; isSaved: boolean; error: unknown };
  submitLabel?: string;
  onSubmit: () => void;
}

/** A settings form that goes back once it is saved. */
export function FormScreen({
  title,
  form,
  submitLabel,
  onSubmit,
  children,
}: FormScreenProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      <ErrorBanner error={form.error} />
      <Button
        label={submitLabel ?? t('common.save')}
        loading={form.isSaving}
        requiresConnection
        onPress={onSubmit}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <TopBar title={title} />
      <ScrollPage>{children}</ScrollPage>
      <UnsavedChangesGuard hasChanges={form.hasChanges} isSaved={form.isSaved} />
    </Screen>
  );
}

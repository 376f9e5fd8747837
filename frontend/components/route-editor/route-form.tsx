import type { RouteFields } from '@tuleruta/contract/schemas/routes';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useFormState, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import { UpgradeDialog } from '@/components/pro/upgrade-dialog';
import { BackButton } from '@/components/shared/back-button';
import { Banner, ErrorBanner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { Hero } from '@/components/shared/hero';
import { Screen } from '@/components/shared/screen';
import { ScrollPage } from '@/components/shared/scroll-page';
import { UnsavedChangesGuard } from '@/components/shared/unsaved-changes-guard';
import type { RouteFormState } from '@/hooks/routes/use-route-form';
import { getFailureCode } from '@/services/api/api-error';
import { ROUTE_FORM_FIELDS, type RouteFormValues } from '@/utils/route-form';
import { DetailsSection } from './details-section';
import { PickupAreaSection } from './pickup-area-section';
import { PriceSection } from './price-section';
import { TripSection } from './trip-section';

const TRIP_SECTION_FIELDS = ['origin', 'destination', 'days', 'departTime'] as const;

interface RouteFormProps extends PropsWithChildren {
  form: RouteFormState;
  title: string;
  saveLabel: string;
  /** Shown above the fields. */
  notice?: ReactNode;
  mutation: { isPending: boolean; error: unknown };
  onSave: (fields: RouteFields) => void;
  onDiscard?: () => void;
}

/** The editor's screen. `children` follow the fields. */
export function RouteForm({
  form,
  title,
  saveLabel,
  notice,
  mutation,
  onSave,
  onDiscard,
  children,
}: RouteFormProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const { errors, isDirty } = useFormState({ control });
  const scrollRef = useRef<ScrollView>(null);
  const invalidLabels = ROUTE_FORM_FIELDS.filter((name) => errors[name]).map((name) =>
    t(`routeEditor.fields.${name}`),
  );
  // The upgrade prompt explains this refusal.
  const isRouteLimit = getFailureCode(mutation.error) === 'ROUTE_LIMIT';

  function scrollToErrors(fieldErrors: FieldErrors<RouteFormValues>): void {
    if (TRIP_SECTION_FIELDS.some((name) => fieldErrors[name]))
      scrollRef.current?.scrollTo({ y: 0 });
    else scrollRef.current?.scrollToEnd();
  }

  function submitForm(): void {
    Keyboard.dismiss();
    void form.handleSubmit(onSave, scrollToErrors)();
  }

  const footer = (
    <>
      {invalidLabels.length > 0 ? (
        <Banner
          tone="error"
          message={t('routeEditor.invalidFields', { fields: invalidLabels.join(', ') })}
        />
      ) : (
        <ErrorBanner error={isRouteLimit ? null : mutation.error} />
      )}
      <Button
        label={saveLabel}
        loading={mutation.isPending || form.isFinished}
        requiresConnection
        onPress={submitForm}
      />
    </>
  );
  const hero = <Hero eyebrow={t('routeEditor.eyebrow')} title={title} leading={<BackButton />} />;

  return (
    <Screen footer={footer}>
      <ScrollPage ref={scrollRef} hero={hero}>
        {notice}
        <TripSection control={control} />
        <PickupAreaSection control={control} />
        <PriceSection control={control} />
        <DetailsSection control={control} />
        {children}
      </ScrollPage>
      {form.isUpgradePromptOpen && <UpgradeDialog onClose={form.closeUpgradePrompt} />}
      <UnsavedChangesGuard hasChanges={isDirty} isSaved={form.isFinished} onDiscard={onDiscard} />
    </Screen>
  );
}

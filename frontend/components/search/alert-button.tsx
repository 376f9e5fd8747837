import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '@/components/shared/banner';
import { Button, type ButtonProps } from '@/components/shared/button';
import { useSearchAlert } from '@/hooks/search/use-search-alert';
import type { TripSearch } from '@/utils/trip-search';

interface AlertButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  search: TripSearch;
}

/** Saves `search` as an alert, and is replaced by a confirmation once it is saved. */
export function AlertButton({ search, label, variant }: AlertButtonProps): ReactNode {
  const { t } = useTranslation();
  const { isSaved, isSaving, error, saveAlert } = useSearchAlert(search);
  if (isSaved) return <Banner icon="notifications" message={t('search.alerts.saved')} />;
  return (
    <>
      <ErrorBanner error={error} />
      <Button
        compact
        variant={variant}
        icon="notifications-outline"
        label={label}
        loading={isSaving}
        requiresConnection
        onPress={saveAlert}
      />
    </>
  );
}

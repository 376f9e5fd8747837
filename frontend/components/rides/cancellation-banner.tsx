import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/hooks/use-api-mutation';
import { useFormatters } from '@/hooks/use-formatters';
import type { RouteRides } from '@/utils/rides';
import { AcknowledgementBanner } from './acknowledgement-banner';

/** Announces a driver's skipped `dates` until the rider acknowledges them, which the driver sees. */
export function CancellationBanner({ firstRide, dates }: RouteRides): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const mutation = useApiMutation('PUT /api/routes/:id/skips/:date/seen', {
    invalidates: ['rides'],
  });
  const { routeId, date, driver, destLabel } = firstRide;
  const subject = { name: driver.displayName, destination: destLabel };
  const message =
    dates.length === 1
      ? t('rides.cancellation.single', { ...subject, date: formatDate(date, 'long') })
      : t('rides.cancellation.several', {
          ...subject,
          dates: dates.map((skippedDate) => formatDate(skippedDate, 'dayMonth')).join(', '),
        });

  return (
    <AcknowledgementBanner
      message={message}
      mutation={mutation}
      onAcknowledge={() =>
        mutation.mutate({ params: { id: routeId, date }, body: { until: dates.at(-1) } })
      }
    />
  );
}

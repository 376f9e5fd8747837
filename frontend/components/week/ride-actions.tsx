import { isCompleted, isOwnSkip } from '@tuleruta/contract/rides';
import type { Ride } from '@tuleruta/contract/schemas/rides';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { Row } from '@/components/shared/layout';
import { useRideShareText } from '@/hooks/rides/use-ride-share-text';
import { useSkipUndo } from '@/hooks/rides/use-skip-undo';
import { useShare } from '@/hooks/use-share';
import { isSharedRide } from '@/utils/rides';

interface RideActionsProps {
  ride: Ride;
  today: string;
  onSkip: () => void;
}

export function RideActions({ ride, today, onSkip }: RideActionsProps): ReactNode {
  const { t } = useTranslation();
  const undoMutation = useSkipUndo();
  const shareText = useShare();
  const rideText = useRideShareText(ride);
  const { routeId, date } = ride;

  if (isOwnSkip(ride)) {
    return (
      <>
        <ErrorBanner error={undoMutation.error} />
        <Button
          compact
          variant="outlined"
          icon="arrow-undo-outline"
          label={t('week.skip.undoRide')}
          loading={undoMutation.isPending}
          requiresConnection
          onPress={() => undoMutation.mutate({ params: { id: routeId, date }, query: {} })}
        />
      </>
    );
  }
  if (ride.skipped) return null;

  return (
    <Row wrap>
      {date >= today && !isCompleted(ride) && (
        <Button
          compact
          variant="dangerOutlined"
          icon="close-circle-outline"
          label={t('week.skip.action')}
          requiresConnection
          onPress={onSkip}
        />
      )}
      {isSharedRide(ride) && (
        <Button
          compact
          variant="outlined"
          icon="share-outline"
          label={t('week.share.action')}
          onPress={() => shareText(rideText)}
        />
      )}
      {ride.role === 'driver' && (
        <Button
          compact
          variant="outlined"
          icon="people-outline"
          label={t('routeRiders.title')}
          onPress={() => router.push(`/route/${routeId}/riders`)}
        />
      )}
    </Row>
  );
}

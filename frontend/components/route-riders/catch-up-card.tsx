import { isCompleted } from '@tuleruta/contract/rides';
import type { Ride } from '@tuleruta/contract/schemas/rides';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppText } from '@/components/shared/app-text';
import { Card } from '@/components/shared/card';
import { Chip } from '@/components/shared/chip';
import { Column } from '@/components/shared/layout';
import { useRideFormatters } from '@/hooks/rides/use-ride-formatters';
import { useStyles } from './styles/catch-up-card.styles';

interface CatchUpCardProps {
  rides: Ride[];
  onSelect: (ride: Ride) => void;
}

export function CatchUpCard({ rides, onSelect }: CatchUpCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRelativeDate } = useRideFormatters();
  return (
    <Card>
      <Column>
        <AppText role="heading" variant="section">
          {t('routeRiders.catchUp.title')}
        </AppText>
        <AppText color="muted">{t('routeRiders.catchUp.body')}</AppText>
      </Column>
      <ScrollView horizontal style={styles.scroller} contentContainerStyle={styles.chips}>
        {rides.map((ride) => (
          <Chip
            key={ride.date}
            icon={isCompleted(ride) ? 'checkmark' : undefined}
            label={formatRelativeDate(ride.date)}
            aria-label={t('routeRiders.catchUp.action', { date: formatRelativeDate(ride.date) })}
            onPress={() => onSelect(ride)}
          />
        ))}
      </ScrollView>
    </Card>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { Icon } from '@/components/shared/icon';
import { Row } from '@/components/shared/layout';
import { Touchable } from '@/components/shared/touchable';
import { useRideFormatters } from '@/hooks/rides/use-ride-formatters';
import { useFormatters } from '@/hooks/use-formatters';
import type { RideLeg } from '@/utils/rides';
import { useStyles } from './styles/week-link.styles';

/** The heading of the next-ride card, which opens My week. */
export function WeekLink({ nextLeg }: { nextLeg: RideLeg | undefined }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const { formatRelativeDate } = useRideFormatters();

  return (
    <Touchable onPress={() => router.push('/week')} style={styles.link}>
      <Row wrap spaceBetween gap="xs">
        <AppText variant="label" color="muted">
          {nextLeg
            ? t(`rides.next.${nextLeg.leg.isReturn ? 'return' : nextLeg.ride.role}`)
            : t('week.dates')}
        </AppText>
        <Row gap="xs">
          <AppText variant="label" color="primary">
            {t('week.title')}
          </AppText>
          <Icon name="chevron-forward" size={16} />
        </Row>
      </Row>
      {nextLeg && (
        <AppText variant="title">
          {formatRelativeDate(nextLeg.leg.date)} · {formatTime(nextLeg.leg.time)}
        </AppText>
      )}
    </Touchable>
  );
}

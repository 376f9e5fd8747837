import { FREE_ROUTES, POINTS_PER_RIDE } from '@tuleruta/contract/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/app-text';
import { ProBadge } from '@/components/shared/badge';
import { useStyles } from './styles/plan-comparison.styles';

export function PlanComparison(): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'pro.comparison' });
  const styles = useStyles();
  const rows = [
    { feature: t('routes'), free: FREE_ROUTES, pro: t('unlimited') },
    { feature: t('points'), free: POINTS_PER_RIDE.free, pro: POINTS_PER_RIDE.pro },
    { feature: t('searchOrder'), free: t('no'), pro: t('yes') },
    { feature: t('badge'), free: t('no'), pro: t('yes') },
  ];

  return (
    <View role="table" aria-label={t('title')}>
      <View role="row" style={styles.row}>
        <View role="cell" style={styles.featureCell} />
        <View role="columnheader" style={styles.valueCell}>
          <AppText variant="label" color="muted">
            {t('free')}
          </AppText>
        </View>
        <View role="columnheader" style={[styles.valueCell, styles.proCell, styles.firstProCell]}>
          <ProBadge />
        </View>
      </View>
      {rows.map((row, index) => (
        // Screen readers on phones have no table navigation, so a row is read as one sentence.
        <View
          key={row.feature}
          accessible
          role="row"
          aria-label={t('row', row)}
          style={[styles.row, styles.ruledRow]}
        >
          <View role="rowheader" style={styles.featureCell}>
            <AppText variant="label">{row.feature}</AppText>
          </View>
          <View role="cell" style={styles.valueCell}>
            <AppText color="muted">{row.free}</AppText>
          </View>
          <View
            role="cell"
            style={[
              styles.valueCell,
              styles.proCell,
              index === rows.length - 1 && styles.lastProCell,
            ]}
          >
            <AppText variant="label" color="warning" centered>
              {row.pro}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

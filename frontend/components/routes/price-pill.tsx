import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/app-text';
import { useFormatters } from '@/hooks/use-formatters';
import { useStyles } from './styles/price-pill.styles';

export function PricePill({ price }: { price: number }): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.pill}>
        <AppText variant="section" color="onTint" maxFontSizeMultiplier={1.4}>
          {formatPrice(price)}
        </AppText>
      </View>
      <AppText variant="caption" color="muted" centered maxFontSizeMultiplier={1.4}>
        {t('common.cashToDriver')}
      </AppText>
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { Banner } from '@/components/shared/banner';
import { Chip } from '@/components/shared/chip';
import { useFormatters } from '@/hooks/use-formatters';
import {
  calculateFairShare,
  formatPriceInput,
  isFarAboveShare,
  parsePrice,
  type SharedTrip,
} from '@/utils/price';

interface FairShareHintProps {
  trip: SharedTrip;
  priceText: string;
  onChoosePrice: (priceText: string) => void;
}

export function FairShareHint({ trip, priceText, onChoosePrice }: FairShareHintProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { dollars, roadMiles, personCount } = calculateFairShare(trip);
  const typedDollars = parsePrice(priceText);
  const isHigh = typedDollars !== null && isFarAboveShare(typedDollars, dollars);
  const price = formatPrice(dollars);

  return (
    <Banner
      tone={isHigh ? 'warning' : 'positive'}
      icon={isHigh ? 'trending-up' : 'calculator-outline'}
      message={t(`routeEditor.fairShare.${isHigh ? 'highPrice' : 'suggestion'}`, { price })}
    >
      <AppText variant="caption" color={isHigh ? 'warning' : 'onTint'}>
        {t(`routeEditor.fairShare.${trip.isRoundTrip ? 'roundTripBasis' : 'oneWayBasis'}`, {
          roadMiles,
          personCount,
        })}
      </AppText>
      {typedDollars !== dollars && (
        <Chip
          label={t('routeEditor.fairShare.use', { price })}
          onPress={() => onChoosePrice(formatPriceInput(dollars))}
        />
      )}
    </Banner>
  );
}

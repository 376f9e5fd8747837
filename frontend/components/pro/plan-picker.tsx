import type { Plan } from '@tuleruta/contract/schemas/subscriptions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { Badge } from '@/components/shared/badge';
import { Column } from '@/components/shared/layout';
import { useFormatters } from '@/hooks/use-formatters';
import type { PlanOffer } from '@/services/billing';
import { getYearlySavingPercent } from '@/utils/pro-status';
import { ChoiceCard } from './choice-card';

interface PlanPickerProps {
  offers: PlanOffer[];
  value: Plan;
  onChange: (plan: Plan) => void;
}

export function PlanPicker({ offers, value, onChange }: PlanPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const monthly = offers.find(({ plan }) => plan === 'monthly');
  const yearly = offers.find(({ plan }) => plan === 'yearly');
  const percent =
    monthly && yearly ? getYearlySavingPercent(monthly.priceDollars, yearly.priceDollars) : 0;

  return (
    <Column role="radiogroup" aria-label={t('pro.choosePlan')} gap="sm">
      {offers.map(({ plan, priceDollars }) => (
        <ChoiceCard
          key={plan}
          role="radio"
          header={
            <>
              <Column>
                <AppText variant="section">{t(`pro.plans.${plan}.name`)}</AppText>
                <AppText color="muted">
                  {t(`pro.plans.${plan}.price`, { price: formatPrice(priceDollars) })}
                </AppText>
              </Column>
              {plan === 'yearly' && percent > 0 && (
                <Badge tone="positive" icon="pricetag" label={t('pro.saving', { percent })} />
              )}
            </>
          }
          isSelected={plan === value}
          onPress={() => onChange(plan)}
        />
      ))}
    </Column>
  );
}

import type { Completion } from '@tuleruta/contract/schemas/rides';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { Card } from '@/components/shared/card';
import { Column } from '@/components/shared/layout';
import { PersonRow } from '@/components/shared/person-row';
import { useFormatters } from '@/hooks/use-formatters';

interface CompletionRowProps {
  completion: Completion;
  isFirstOfDate: boolean;
}

export function CompletionRow({ completion, isFirstOfDate }: CompletionRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { date, role, other, destLabel, pointsAwarded } = completion;
  return (
    <>
      {isFirstOfDate && (
        <AppText role="heading" variant="label" color="muted">
          {formatDate(date, 'withYear')}
        </AppText>
      )}
      <Card accessible>
        <PersonRow
          person={other}
          description={t(`history.description.${role}`, { destination: destLabel })}
          trailing={
            role === 'driver' && (
              <Column centered>
                <AppText variant="section" color="primary">
                  +{pointsAwarded}
                </AppText>
                <AppText variant="caption" color="muted">
                  {t('history.pointUnit')}
                </AppText>
              </Column>
            )
          }
        />
      </Card>
    </>
  );
}

import { countDaysBetween } from '@tuleruta/contract/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/app-text';
import { useFormatters } from '@/hooks/use-formatters';
import { capitalizeFirstLetter } from '@/utils/capitalize-first-letter';
import { useStyles } from './styles/message-row.styles';

const getYear = (date: string): string => date.slice(0, 4);

export function DaySeparator({ date, today }: { date: string; today: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();

  function getLabel(): string {
    if (date === today) return t('chat.today');
    if (countDaysBetween(date, today) === 1) return t('chat.yesterday');
    return capitalizeFirstLetter(
      formatDate(date, getYear(date) === getYear(today) ? 'long' : 'withYear'),
    );
  }

  return (
    <View style={styles.daySeparator}>
      <AppText role="heading" variant="badge" color="muted" centered>
        {getLabel()}
      </AppText>
    </View>
  );
}

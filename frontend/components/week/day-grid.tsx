import { getWeekday, WEEKDAYS } from '@tuleruta/contract/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/app-text';
import { Icon } from '@/components/shared/icon';
import { Touchable } from '@/components/shared/touchable';
import type { WeekDay } from '@/hooks/rides/use-week';
import { useFormatters } from '@/hooks/use-formatters';
import { capitalizeFirstLetter } from '@/utils/capitalize-first-letter';
import { useStyles } from './styles/day-grid.styles';

const STATUS_ICONS = {
  scheduled: { name: 'car', color: 'primary' },
  completed: { name: 'checkmark-circle', color: 'primary' },
  skipped: { name: 'close-circle', color: 'error' },
} as const;

// Seven columns leave no room for larger text.
const MAX_FONT_SCALE = 1.3;

interface DayGridProps {
  days: WeekDay[];
  selectedDate: string;
  onSelect: (date: string) => void;
}

/** Two rows of seven days, starting today. */
export function DayGrid({ days, selectedDate, onSelect }: DayGridProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatWeekday } = useFormatters();
  const firstWeek = days.slice(0, WEEKDAYS.length);
  const secondWeek = days.slice(WEEKDAYS.length);

  return (
    <View role="radiogroup" aria-label={t('week.dates')} style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {firstWeek.map(({ date }) => (
          <AppText
            key={date}
            variant="caption"
            color="muted"
            centered
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {capitalizeFirstLetter(formatWeekday(getWeekday(date)))}
          </AppText>
        ))}
      </View>
      {[firstWeek, secondWeek].map((week, index) => (
        <View key={index} style={styles.week}>
          {week.map((day) => (
            <DayCell
              key={day.date}
              {...day}
              isSelected={day.date === selectedDate}
              onSelect={onSelect}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

interface DayCellProps extends WeekDay {
  isSelected: boolean;
  onSelect: (date: string) => void;
}

function DayCell({ date, status, isSelected, onSelect }: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const icon = status === 'none' ? null : STATUS_ICONS[status];
  const textColor = icon ? 'text' : 'muted';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(date, 'long')}, ${t(`week.dayStatus.${status}`)}`}
      onPress={() => onSelect(date)}
      style={[styles.cell, isSelected && styles.selectedCell]}
    >
      <AppText
        variant="row"
        color={isSelected ? 'onPrimary' : textColor}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {new Date(date).getUTCDate()}
      </AppText>
      {icon && <Icon name={icon.name} size={16} color={isSelected ? 'onPrimary' : icon.color} />}
    </Touchable>
  );
}

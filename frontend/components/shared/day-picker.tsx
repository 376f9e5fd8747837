import { WEEKDAYS } from '@tuleruta/contract/calendar';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from '@/contexts/theme';
import type { FieldProps } from '@/hooks/use-form-field';
import { useFormatters } from '@/hooks/use-formatters';
import { capitalizeFirstLetter } from '@/utils/capitalize-first-letter';
import { AppText } from './app-text';
import { Field } from './field';
import { useStyles } from './styles/day-picker.styles';
import { Touchable } from './touchable';

// The narrowest screen on which a card holds seven targets in a row.
const MIN_SINGLE_ROW_WIDTH = 360;

interface DayPickerProps extends FieldProps<number[]> {
  label: string;
  availableDays?: readonly number[];
}

export function DayPicker({
  label,
  value,
  onChange,
  error,
  availableDays = WEEKDAYS,
}: DayPickerProps): ReactNode {
  const styles = useStyles();
  const { formatWeekday } = useFormatters();
  const { isLargeText } = useTheme();
  const { width } = useWindowDimensions();
  const hasTwoRows = availableDays.length > 5 && (isLargeText || width < MIN_SINGLE_ROW_WIDTH);

  function toggleDay(toggledDay: number): void {
    onChange(
      WEEKDAYS.filter((day) => (day === toggledDay ? !value.includes(day) : value.includes(day))),
    );
  }

  return (
    <Field label={label} error={error}>
      <View role="group" aria-label={label} style={styles.days}>
        {availableDays.map((day) => {
          const isSelected = value.includes(day);
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={formatWeekday(day, 'long')}
              onPress={() => toggleDay(day)}
              style={[styles.target, hasTwoRows && styles.quarterTarget]}
            >
              <View style={[styles.circle, isSelected && styles.selectedCircle]}>
                <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'}>
                  {capitalizeFirstLetter(formatWeekday(day)).slice(0, 2)}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

import { useState, type ReactNode } from 'react';
import { useFormatters } from '@/hooks/use-formatters';
import { PickerField } from '../picker-field';
import type { DateFieldProps } from './field-props';
import { SystemPicker } from './system-picker';

// The picker edits a Date in the phone's zone.
const toLocalNoon = (date: string): Date => new Date(`${date}T12:00:00`);

const toCalendarDate = (local: Date): string =>
  new Date(Date.UTC(local.getFullYear(), local.getMonth(), local.getDate()))
    .toISOString()
    .slice(0, 10);

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        displayValue={value && formatDate(value, 'withYear')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SystemPicker
          title={fieldProps.label}
          mode="date"
          initialValue={toLocalNoon(value ?? minDate)}
          minimumDate={toLocalNoon(minDate)}
          maximumDate={toLocalNoon(maxDate)}
          onConfirm={(selected) => onChange(toCalendarDate(selected))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

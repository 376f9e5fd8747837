import { fromMinutes } from '@tuleruta/contract/calendar';
import { useState, type ReactNode } from 'react';
import { useFormatters } from '@/hooks/use-formatters';
import { PickerField } from '../picker-field';
import type { TimeFieldProps } from './field-props';
import { SystemPicker } from './system-picker';

// The picker edits a Date in the phone's zone, so this must be a date without a clock change.
const REFERENCE_DATE = '2024-01-15';
const DEFAULT_TIME = '08:00';

export function TimeField({
  value,
  onChange,
  stepMinutes,
  ...fieldProps
}: TimeFieldProps): ReactNode {
  const { formatTime } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function confirmTime(selected: Date): void {
    // Android's keyboard entry accepts minutes between the steps.
    const stepCount = Math.round((selected.getHours() * 60 + selected.getMinutes()) / stepMinutes);
    onChange(fromMinutes(stepCount * stepMinutes));
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="time-outline"
        displayValue={value && formatTime(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SystemPicker
          title={fieldProps.label}
          mode="time"
          minuteInterval={stepMinutes}
          initialValue={new Date(`${REFERENCE_DATE}T${value ?? DEFAULT_TIME}:00`)}
          onConfirm={confirmTime}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

import { fromMinutes, MINUTES_PER_DAY } from '@tuleruta/contract/calendar';
import type { ReactNode } from 'react';
import { useFormatters } from '@/hooks/use-formatters';
import { BrowserSelect } from './browser-select';
import type { TimeFieldProps } from './field-props';

export function TimeField({ stepMinutes, value, ...fieldProps }: TimeFieldProps): ReactNode {
  const { formatTime } = useFormatters();
  const steps = Array.from({ length: MINUTES_PER_DAY / stepMinutes }, (_, index) =>
    fromMinutes(index * stepMinutes),
  );
  // The API accepts times between the steps.
  const options = value && !steps.includes(value) ? [...steps, value].sort() : steps;
  return (
    <BrowserSelect
      {...fieldProps}
      value={value}
      icon="time-outline"
      options={options}
      formatOption={formatTime}
    />
  );
}

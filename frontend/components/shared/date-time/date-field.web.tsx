import { listDatesBetween } from '@tuleruta/contract/calendar';
import type { ReactNode } from 'react';
import { useFormatters } from '@/hooks/use-formatters';
import { BrowserSelect } from './browser-select';
import type { DateFieldProps } from './field-props';

export function DateField({ minDate, maxDate, ...fieldProps }: DateFieldProps): ReactNode {
  const { formatDate } = useFormatters();
  return (
    <BrowserSelect
      {...fieldProps}
      icon="calendar-outline"
      options={listDatesBetween(minDate, maxDate)}
      formatOption={(date) => formatDate(date, 'withYear')}
    />
  );
}

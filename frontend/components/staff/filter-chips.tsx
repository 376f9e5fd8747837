import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/shared/chip';
import { Row } from '@/components/shared/layout';
import type { FieldProps } from '@/hooks/use-form-field';

interface FilterChipsProps<Value> extends FieldProps<Value> {
  options: readonly Value[];
  getLabel: (option: Value) => string;
}

export function FilterChips<Value extends string>({
  options,
  getLabel,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap role="radiogroup" aria-label={t('staff.filter')}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={getLabel(option)}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}

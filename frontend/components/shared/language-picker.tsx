import type { Language } from '@tuleruta/contract/language';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/hooks/use-form-field';
import { SegmentedControl } from './segmented-control';

// Each language is named in itself, so that its speakers can always find it.
const OPTIONS: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
];

export function LanguagePicker({ value, onChange }: FieldProps<Language>): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('common.language')}
      options={OPTIONS}
      value={value}
      onChange={onChange}
    />
  );
}

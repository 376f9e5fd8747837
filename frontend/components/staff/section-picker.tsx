import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/shared/segmented-control';
import type { FieldProps } from '@/hooks/use-form-field';

export type StaffSection = 'reports' | 'people' | 'overview' | 'log';

export function SectionPicker({
  sections,
  value,
  onChange,
}: FieldProps<StaffSection> & { sections: StaffSection[] }): ReactNode {
  const { t } = useTranslation();
  const options = sections.map((section) => ({
    value: section,
    label: t(`staff.sections.${section}`),
  }));
  return (
    <SegmentedControl
      label={t('staff.sections.label')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

import type { Role } from '@tuleruta/contract/schemas/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/hooks/use-form-field';
import { SegmentedControl } from './segmented-control';

export function RolePicker({ value, onChange }: FieldProps<Role>): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('common.roles.label')}
      value={value}
      onChange={onChange}
      options={[
        { value: 'rider', label: t('common.roles.rider'), icon: 'person-outline' },
        { value: 'driver', label: t('common.roles.driver'), icon: 'car-outline' },
      ]}
    />
  );
}

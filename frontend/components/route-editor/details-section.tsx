import { LIMITS } from '@tuleruta/contract/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CarMenuRow } from '@/components/profile/car-menu-row';
import { Card } from '@/components/shared/card';
import { MenuGroup } from '@/components/shared/menu-group';
import { SwitchRow } from '@/components/shared/switch-row';
import { TextField } from '@/components/shared/text-field';
import type { RouteFormControl } from '@/hooks/routes/use-route-form';
import { useFormField } from '@/hooks/use-form-field';

export function DetailsSection({ control }: { control: RouteFormControl }): ReactNode {
  const { t } = useTranslation();
  const notes = useFormField(control, 'notes');
  const isActive = useFormField(control, 'isActive');
  return (
    <>
      <Card>
        <TextField
          label={t('routeEditor.fields.notes')}
          placeholder={t('routeEditor.notesPlaceholder')}
          hint={t('routeEditor.notesHint')}
          characterLimit={LIMITS.note.max}
          multiline
          {...notes}
        />
      </Card>
      <MenuGroup>
        <CarMenuRow />
        <SwitchRow
          icon={isActive.value ? 'eye-outline' : 'eye-off-outline'}
          label={t('routeEditor.fields.isActive')}
          description={t(`routeEditor.statusHint.${isActive.value ? 'active' : 'paused'}`)}
          value={isActive.value}
          onChange={isActive.onChange}
        />
      </MenuGroup>
    </>
  );
}

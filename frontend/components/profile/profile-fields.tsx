import { LIMITS } from '@tuleruta/contract/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/shared/field';
import { RolePicker } from '@/components/shared/role-picker';
import { TextField } from '@/components/shared/text-field';
import type { ProfileForm } from '@/hooks/account/use-profile-form';
import { PhotoField } from './photo-field';

export function ProfileFields({ form }: { form: ProfileForm }): ReactNode {
  const { t } = useTranslation();
  const { registerNameInput } = form;
  return (
    <>
      <PhotoField displayName={form.displayName.value} {...form.photoUrl} />
      <TextField
        ref={registerNameInput}
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        icon="person-outline"
        {...form.displayName}
        characterLimit={LIMITS.displayName.max}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <Field label={t('profile.defaultRole')}>
        <RolePicker {...form.defaultRole} />
      </Field>
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileFields } from '@/components/profile/profile-fields';
import { FormScreen } from '@/components/settings/form-screen';
import { useProfileForm } from '@/hooks/account/use-profile-form';
import { showToast } from '@/services/toast';

export default function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useProfileForm(() => showToast(t('profile.saved')));
  return (
    <FormScreen title={t('profile.edit')} form={form} onSubmit={form.saveProfile}>
      <ProfileFields form={form} />
    </FormScreen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/settings/form-screen';
import { Button } from '@/components/shared/button';
import { TextField } from '@/components/shared/text-field';
import { useCarForm } from '@/hooks/account/use-car-form';

export default function CarScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useCarForm();
  return (
    <FormScreen title={t('profile.car.title')} form={form} onSubmit={form.saveCar}>
      <TextField
        label={t('profile.car.make')}
        icon="car-outline"
        autoCapitalize="words"
        {...form.make}
      />
      <TextField
        label={t('profile.car.model')}
        icon="car-sport-outline"
        autoCapitalize="words"
        {...form.model}
      />
      <TextField label={t('profile.car.color')} icon="color-palette-outline" {...form.color} />
      <TextField
        label={t('profile.car.plate')}
        hint={t('profile.car.plateHint')}
        icon="card-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.plate}
      />
      {form.hasStoredCar && (
        <Button
          variant="dangerOutlined"
          label={t('profile.car.remove')}
          requiresConnection
          onPress={form.removeCar}
        />
      )}
    </FormScreen>
  );
}

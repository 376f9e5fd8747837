import { zodResolver } from '@hookform/resolvers/zod';
import { car as carSchema, type Car } from '@tuleruta/contract/schemas/users';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/contexts/account';
import { showToast } from '@/services/toast';
import { useFormField, type FieldProps } from '../use-form-field';
import { useProfileUpdate } from '../use-profile-update';

interface CarForm extends Record<keyof Car, FieldProps<string>> {
  hasStoredCar: boolean;
  hasChanges: boolean;
  isSaving: boolean;
  isSaved: boolean;
  error: unknown;
  saveCar(): void;
  removeCar(): void;
}

const EMPTY_CAR: Car = { make: '', model: '', color: '', plate: '' };

export function useCarForm(): CarForm {
  const { t } = useTranslation();
  const { car: storedCar } = useAccount();
  const update = useProfileUpdate();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(carSchema),
    defaultValues: storedCar ?? EMPTY_CAR,
  });
  const { isDirty } = useFormState({ control });
  const plate = useFormField(control, 'plate');

  function updateCar(car: Car | null): void {
    update.mutate(
      { body: { car } },
      { onSuccess: () => showToast(t(car ? 'profile.car.saved' : 'profile.car.removed')) },
    );
  }

  return {
    make: useFormField(control, 'make'),
    model: useFormField(control, 'model'),
    color: useFormField(control, 'color'),
    plate: { ...plate, value: plate.value ?? '' },
    hasStoredCar: storedCar !== null,
    hasChanges: isDirty,
    isSaving: update.isPending,
    isSaved: update.isSuccess,
    error: update.error,
    saveCar: handleSubmit(updateCar),
    removeCar: () => updateCar(null),
  };
}

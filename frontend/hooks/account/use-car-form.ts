import { zodResolver } from '@hookform/resolvers/zod';
import { car as carSchema, type Car } from '@tuleruta/contract/schemas/users';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useAccount } from '@/contexts/account';
import { showToast } from '@/services/toast';
import {
  getFormLevelError,
  setServerProblems,
  useFormField,
  type FieldProps,
} from '../use-form-field';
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

// Shaped like the request body, so that the server's field problems name the form's fields.
const carFormSchema = z.object({ car: carSchema });
const EMPTY_CAR: Car = { make: '', model: '', color: '', plate: '' };

export function useCarForm(): CarForm {
  const { t } = useTranslation();
  const { car: storedCar } = useAccount();
  const update = useProfileUpdate();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(carFormSchema),
    defaultValues: { car: storedCar ?? EMPTY_CAR },
  });
  const { isDirty } = useFormState({ control });
  const plate = useFormField(control, 'car.plate');

  function updateCar(car: Car | null): void {
    update.mutate(
      { body: { car } },
      {
        onSuccess: () => showToast(t(car ? 'profile.car.saved' : 'profile.car.removed')),
        onError: (error) => setServerProblems(error, setError),
      },
    );
  }

  return {
    make: useFormField(control, 'car.make'),
    model: useFormField(control, 'car.model'),
    color: useFormField(control, 'car.color'),
    plate: { ...plate, value: plate.value ?? '' },
    hasStoredCar: storedCar !== null,
    hasChanges: isDirty,
    isSaving: update.isPending,
    isSaved: update.isSuccess,
    error: getFormLevelError(update.error),
    saveCar: handleSubmit(({ car }) => updateCar(car)),
    removeCar: () => updateCar(null),
  };
}

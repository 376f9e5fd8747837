import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { Role } from '@tuleruta/contract/schemas/fields';
import { profileChanges, type ProfileChanges, type User } from '@tuleruta/contract/schemas/users';
import { useController, useForm, useFormState, type RefCallBack } from 'react-hook-form';
import * as z from 'zod';
import { useAccount } from '@/contexts/account';
import { callApi, uploadForm } from '@/services/api/client';
import { createPhotoPart } from '@/services/files/photo-part';
import { useLanguage } from '@/services/language';
import { updateSessionUser } from '@/services/session';
import {
  getFormLevelError,
  setServerProblems,
  useFormField,
  type FieldProps,
} from '../use-form-field';

const profileFormSchema = profileChanges
  .pick({ displayName: true, defaultRole: true })
  .required()
  .extend({
    /** The stored photo's URL, or the URI of a newly picked file. */
    photoUrl: z.string().nullable(),
    acceptTerms: z.boolean().refine(Boolean, 'REQUIRED'),
  });

export interface ProfileForm {
  displayName: FieldProps<string>;
  /** Lets a refused submit focus the name, which may have scrolled out of view. */
  registerNameInput: RefCallBack;
  photoUrl: FieldProps<string | null>;
  defaultRole: FieldProps<Role>;
  acceptTerms: FieldProps<boolean>;
  hasChanges: boolean;
  isSaving: boolean;
  isSaved: boolean;
  error: unknown;
  saveProfile(): void;
}

async function savePhoto(uri: string | null): Promise<User> {
  if (uri === null) return callApi('DELETE /api/me/photo');
  const form = new FormData();
  form.append('photo', await createPhotoPart(uri));
  return uploadForm('PUT /api/me/photo', form);
}

/** Serves both profile setup and later edits. */
export function useProfileForm(onSaved?: () => void): ProfileForm {
  const { displayName, defaultRole, photoUrl, profileComplete } = useAccount();
  const language = useLanguage();
  const setupChanges: ProfileChanges = profileComplete ? {} : { language, acceptTerms: true };
  const { control, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { displayName, defaultRole, photoUrl, acceptTerms: profileComplete },
  });
  const { isDirty } = useFormState({ control });
  const { field: nameField } = useController({ control, name: 'displayName' });

  const save = useMutation({
    async mutationFn(values: z.output<typeof profileFormSchema>) {
      // The photo goes first, because a complete profile closes the setup screen.
      if (values.photoUrl !== photoUrl) {
        const user = await savePhoto(values.photoUrl);
        updateSessionUser(user);
        // If the name is refused next, the retry must not upload the photo again.
        setValue('photoUrl', user.photoUrl);
      }
      const body = {
        displayName: values.displayName,
        defaultRole: values.defaultRole,
        ...setupChanges,
      };
      updateSessionUser(await callApi('PATCH /api/me', { body }));
    },
    onSuccess: onSaved,
    onError: (error) => setServerProblems(error, setError),
  });

  return {
    displayName: useFormField(control, 'displayName'),
    registerNameInput: nameField.ref,
    photoUrl: useFormField(control, 'photoUrl'),
    defaultRole: useFormField(control, 'defaultRole'),
    acceptTerms: useFormField(control, 'acceptTerms'),
    hasChanges: isDirty,
    isSaving: save.isPending,
    isSaved: save.isSuccess,
    error: getFormLevelError(save.error),
    saveProfile: handleSubmit((values) => save.mutate(values)),
  };
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { Output } from '@tuleruta/contract/api';
import { authEndpoints } from '@tuleruta/contract/endpoints/auth';
import type { CodeSent } from '@tuleruta/contract/schemas/auth';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/contexts/account';
import { updateSessionUser } from '@/services/session';
import { showToast } from '@/services/toast';
import { useApiMutation } from '../use-api-mutation';
import { setServerProblems, useFormField, type FieldProps } from '../use-form-field';

export interface ContactChangeForm {
  contact: FieldProps<string>;
  via: FieldProps<CodeSent['channel'] | undefined>;
  currentCode: FieldProps<string>;
  newCode: FieldProps<string>;
  /** Set once both codes have been sent. */
  sentCodes: Output<'POST /api/me/contact-codes'> | undefined;
  hasChanges: boolean;
  isSaving: boolean;
  isSaved: boolean;
  error: unknown;
  sendCodes(): void;
  confirmCodes(): void;
  editContact(): void;
}

export function useContactChange(): ContactChangeForm {
  const { t } = useTranslation();
  const { email } = useAccount();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(authEndpoints['PUT /api/me/contact'].body),
    defaultValues: { contact: '', via: email ? 'email' : 'sms', currentCode: '', newCode: '' },
  });
  const contact = useFormField(control, 'contact');
  const via = useFormField(control, 'via');
  const codeRequest = useApiMutation('POST /api/me/contact-codes');
  const change = useApiMutation('PUT /api/me/contact', {
    onSuccess(user) {
      updateSessionUser(user);
      showToast(t('settings.contact.saved'));
    },
    onError: (error) => setServerProblems(error, setError),
  });

  return {
    contact,
    via,
    currentCode: useFormField(control, 'currentCode'),
    newCode: useFormField(control, 'newCode'),
    sentCodes: codeRequest.data,
    hasChanges: contact.value !== '',
    isSaving: codeRequest.isPending || change.isPending,
    isSaved: change.isSuccess,
    error: change.error ?? codeRequest.error,
    sendCodes: () => codeRequest.mutate({ body: { contact: contact.value, via: via.value } }),
    confirmCodes: handleSubmit((body) => change.mutate({ body })),
    editContact() {
      codeRequest.reset();
      change.reset();
    },
  };
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { Output } from '@tuleruta/contract/api';
import { authEndpoints } from '@tuleruta/contract/endpoints/auth';
import type { CodeSent } from '@tuleruta/contract/schemas/auth';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/contexts/account';
import { getFieldProblems } from '@/services/api/api-error';
import { updateSessionUser } from '@/services/session';
import { showToast } from '@/services/toast';
import { useApiMutation } from '../use-api-mutation';
import { useErrorMessage } from '../use-error-message';
import { getFormLevelError, useFormField, type FieldProps } from '../use-form-field';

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

const EMPTY_CODES = { currentCode: '', newCode: '' };

export function useContactChange(): ContactChangeForm {
  const { t } = useTranslation();
  const { email } = useAccount();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(authEndpoints['PUT /api/me/contact'].body),
    defaultValues: { contact: '', via: email ? 'email' : 'sms', ...EMPTY_CODES },
  });
  const contact = useFormField(control, 'contact');
  const via = useFormField(control, 'via');
  const codeRequest = useApiMutation('POST /api/me/contact-codes', {
    // The codes are valid only for the submitted values, which may have been edited since.
    onSuccess: (_sentCodes, { body }) => reset({ ...body, ...EMPTY_CODES }),
  });
  const change = useApiMutation('PUT /api/me/contact', {
    onSuccess(user) {
      updateSessionUser(user);
      showToast(t('settings.contact.saved'));
    },
  });
  const error = change.error ?? codeRequest.error;
  const errorMessage = useErrorMessage(error);

  // `setServerProblems` would drop the error code, which tells a wrong code from an expired one.
  const addServerError = (name: string, field: FieldProps<string>): FieldProps<string> =>
    name in getFieldProblems(error) ? { ...field, error: errorMessage } : field;

  return {
    contact: addServerError('contact', contact),
    via,
    currentCode: addServerError('currentCode', useFormField(control, 'currentCode')),
    newCode: addServerError('newCode', useFormField(control, 'newCode')),
    sentCodes: codeRequest.data,
    hasChanges: contact.value !== '',
    isSaving: codeRequest.isPending || change.isPending,
    isSaved: change.isSuccess,
    error: getFormLevelError(error),
    sendCodes: () => codeRequest.mutate({ body: { contact: contact.value, via: via.value } }),
    confirmCodes: handleSubmit((body) => change.mutate({ body })),
    editContact() {
      codeRequest.reset();
      change.reset();
    },
  };
}

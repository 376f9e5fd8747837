import { useQuery } from '@tanstack/react-query';
import type { Language } from '@tuleruta/contract/language';
import { CODE_LENGTH } from '@tuleruta/contract/limits';
import type { CodeSent } from '@tuleruta/contract/schemas/auth';
import { useEffect, useState } from 'react';
import { featuresQuery } from '@/services/api/account';
import { getFailureCode } from '@/services/api/api-error';
import { setLanguage, useLanguage } from '@/services/language';
import { startSession } from '@/services/session';
import { revokeSignedOutToken } from '@/services/sign-out';
import { useApiMutation } from './use-api-mutation';
import { useIsOnline } from './use-is-online';
import { useProfileUpdate } from './use-profile-update';

export type CodeDelivery = CodeSent & { resendAtMs: number };

export interface SignInState {
  canUsePhone: boolean;
  contact: string;
  code: string;
  /** Set once a code has been sent. */
  delivery: CodeDelivery | null;
  isSending: boolean;
  sendError: Error | null;
  isVerifying: boolean;
  verifyError: Error | null;
  setContact(contact: string): void;
  chooseLanguage(language: Language): void;
  sendCode(): void;
  /** Verifies the code once it is complete. */
  changeCode(code: string): void;
  submitCode(): void;
  editContact(): void;
}

export function useSignIn(onCodeSent: () => void): SignInState {
  const language = useLanguage();
  const { data: features } = useQuery(featuresQuery);
  const [contact, setContact] = useState('');
  const [code, setCode] = useState('');
  const [delivery, setDelivery] = useState<CodeDelivery | null>(null);
  const [hasChosenLanguage, setHasChosenLanguage] = useState(false);
  const profileUpdate = useProfileUpdate();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) void revokeSignedOutToken();
  }, [isOnline]);

  const verification = useApiMutation('POST /api/auth/session', {
    async onSuccess({ token, user }) {
      await startSession(token, user);
      // Without a choice on this screen, the account's language wins over the phone's.
      if (hasChosenLanguage) profileUpdate.mutate({ body: { language } });
    },
    onError(error) {
      // A full field would ignore the next code that is typed or pasted.
      if (['WRONG_CODE', 'EXPIRED_CODE'].includes(getFailureCode(error))) setCode('');
    },
  });
  const codeRequest = useApiMutation('POST /api/auth/code', {
    onSuccess(codeSent, { body }) {
      // The code is valid only for the submitted contact, which may have been edited since.
      setContact(body.contact);
      setCode('');
      verification.reset();
      setDelivery({ ...codeSent, resendAtMs: Date.now() + codeSent.resendInSeconds * 1000 });
      onCodeSent();
    },
  });

  function verifyCode(enteredCode: string): void {
    if (!verification.isPending) verification.mutate({ body: { contact, code: enteredCode } });
  }

  return {
    canUsePhone: features?.sms ?? true,
    contact,
    code,
    delivery,
    isSending: codeRequest.isPending,
    sendError: codeRequest.error,
    isVerifying: verification.isPending,
    verifyError: verification.error,
    setContact,
    chooseLanguage(chosenLanguage) {
      setLanguage(chosenLanguage);
      setHasChosenLanguage(true);
    },
    sendCode: () => codeRequest.mutate({ body: { contact, language } }),
    changeCode(newCode) {
      setCode(newCode);
      if (newCode !== code && newCode.length === CODE_LENGTH) verifyCode(newCode);
    },
    submitCode: () => verifyCode(code),
    editContact: () => setDelivery(null),
  };
}

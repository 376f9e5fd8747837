import { useQuery } from '@tanstack/react-query';
import type { CodeSent } from '@tuleruta/contract/schemas/auth';
import { useState } from 'react';
import { featuresQuery } from '@/services/api/account';
import { useLanguage } from '@/services/language';
import { startSession } from '@/services/session';
import { useApiMutation } from './use-api-mutation';

export type CodeDelivery = CodeSent & { resendAtMs: number };

export interface SignInState {
  canUsePhone: boolean;
  contact: string;
  /** Set once a code has been sent. */
  delivery: CodeDelivery | null;
  isSending: boolean;
  sendError: Error | null;
  isVerifying: boolean;
  verifyError: Error | null;
  setContact(contact: string): void;
  sendCode(): void;
  verifyCode(code: string): void;
  editContact(): void;
}

export function useSignIn(): SignInState {
  const language = useLanguage();
  const { data: features } = useQuery(featuresQuery);
  const [contact, setContact] = useState('');
  const [delivery, setDelivery] = useState<CodeDelivery | null>(null);

  const verification = useApiMutation('POST /api/auth/session', {
    onSuccess: ({ token, user }) => startSession(token, user),
  });
  const codeRequest = useApiMutation('POST /api/auth/code', {
    onSuccess(codeSent) {
      verification.reset();
      setDelivery({ ...codeSent, resendAtMs: Date.now() + codeSent.resendInSeconds * 1000 });
    },
  });

  return {
    canUsePhone: features?.sms ?? true,
    contact,
    delivery,
    isSending: codeRequest.isPending,
    sendError: codeRequest.error,
    isVerifying: verification.isPending,
    verifyError: verification.error,
    setContact,
    sendCode: () => codeRequest.mutate({ body: { contact, language } }),
    verifyCode(code) {
      if (!verification.isPending) verification.mutate({ body: { contact, code } });
    },
    editContact: () => setDelivery(null),
  };
}

import { CODE_LENGTH } from '@tuleruta/contract/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { ErrorBanner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { CodeField } from '@/components/shared/code-field';
import { Column } from '@/components/shared/layout';
import { LiveText } from '@/components/shared/live-text';
import { useAndroidBackButton } from '@/hooks/use-android-back-button';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useSecondsUntil } from '@/hooks/use-seconds-until';
import type { CodeDelivery, SignInState } from '@/hooks/use-sign-in';

interface CodeStepProps {
  signIn: SignInState;
  delivery: CodeDelivery;
}

export function CodeStep({ signIn, delivery }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const errorMessage = useErrorMessage(signIn.verifyError);
  const secondsUntilResend = useSecondsUntil(delivery.resendAtMs);
  useAndroidBackButton(signIn.editContact);

  function changeCode(newCode: string): void {
    setCode(newCode);
    if (newCode !== code && newCode.length === CODE_LENGTH) signIn.verifyCode(newCode);
  }

  function resendCode(): void {
    setCode('');
    signIn.sendCode();
  }

  return (
    <>
      <Column>
        <AppText role="heading" variant="title">
          {t('signIn.codeTitle')}
        </AppText>
        <LiveText color="muted">
          {t(`signIn.sentBy.${delivery.channel}`, { contact: delivery.sentTo })}
        </LiveText>
      </Column>
      <CodeField
        label={t('signIn.code')}
        value={code}
        onChange={changeCode}
        error={errorMessage}
        autoFocus
        onSubmitEditing={() => signIn.verifyCode(code)}
      />
      <ErrorBanner error={signIn.sendError} />
      <Button
        label={t('signIn.verify')}
        loading={signIn.isVerifying}
        onPress={() => signIn.verifyCode(code)}
      />
      <Column>
        <Button
          compact
          variant="text"
          label={
            secondsUntilResend > 0
              ? t('signIn.resendIn', { seconds: secondsUntilResend })
              : t('signIn.resend')
          }
          disabled={secondsUntilResend > 0}
          loading={signIn.isSending}
          onPress={resendCode}
        />
        <Button
          compact
          variant="text"
          label={t('signIn.changeContact')}
          onPress={signIn.editContact}
        />
      </Column>
    </>
  );
}

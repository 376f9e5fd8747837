import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { ErrorBanner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { CodeField } from '@/components/shared/code-field';
import { Column } from '@/components/shared/layout';
import { LiveText } from '@/components/shared/live-text';
import { PublicPageLinks } from '@/components/shared/public-page-links';
import { useAndroidBackButton } from '@/hooks/use-android-back-button';
import { useErrorMessage } from '@/hooks/use-error-message';
import type { CodeDelivery, SignInState } from '@/hooks/use-sign-in';
import { formatContact } from '@/utils/format-contact';
import { ResendButton } from './resend-button';

interface CodeStepProps {
  signIn: SignInState;
  delivery: CodeDelivery;
}

export function CodeStep({ signIn, delivery }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const errorMessage = useErrorMessage(signIn.verifyError);
  useAndroidBackButton(signIn.editContact);

  return (
    <>
      <Column>
        <AppText role="heading" variant="title">
          {t('signIn.codeTitle')}
        </AppText>
        <LiveText color="muted">
          {t(`signIn.sentBy.${delivery.channel}`, { contact: formatContact(delivery.sentTo) })}
        </LiveText>
      </Column>
      <CodeField
        label={t('signIn.code')}
        value={signIn.code}
        onChange={signIn.changeCode}
        error={errorMessage}
        autoFocus
        onSubmitEditing={signIn.submitCode}
      />
      <ErrorBanner error={signIn.sendError} />
      <Button label={t('signIn.verify')} loading={signIn.isVerifying} onPress={signIn.submitCode} />
      <Column>
        <ResendButton
          availableAtMs={delivery.resendAtMs}
          loading={signIn.isSending}
          onPress={signIn.sendCode}
        />
        <Button
          compact
          variant="text"
          label={t('signIn.changeContact')}
          onPress={signIn.editContact}
        />
        <PublicPageLinks pages={['support']} />
      </Column>
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { Banner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { LanguagePicker } from '@/components/shared/language-picker';
import { Column } from '@/components/shared/layout';
import { PublicPageLinks } from '@/components/shared/public-page-links';
import { TextField } from '@/components/shared/text-field';
import { useErrorMessage } from '@/hooks/use-error-message';
import type { SignInState } from '@/hooks/use-sign-in';
import { isTransientError } from '@/services/api/api-error';
import { useLanguage } from '@/services/language';
import { useSignOutReason } from '@/services/session';

export function ContactStep({ signIn }: { signIn: SignInState }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const signOutReason = useSignOutReason();
  const errorMessage = useErrorMessage(signIn.sendError);
  const canRetry = signIn.sendError !== null && isTransientError(signIn.sendError);

  return (
    <>
      {signOutReason !== null && <Banner tone="neutral" message={t(`signIn.${signOutReason}`)} />}
      <LanguagePicker value={language} onChange={signIn.chooseLanguage} />
      <Column>
        <AppText role="heading" variant="title">
          {t('signIn.title')}
        </AppText>
        <AppText color="muted">{t('signIn.subtitle')}</AppText>
      </Column>
      <TextField
        label={t(signIn.canUsePhone ? 'signIn.contact' : 'signIn.email')}
        icon={signIn.canUsePhone ? 'phone-portrait-outline' : 'mail-outline'}
        value={signIn.contact}
        onChange={signIn.setContact}
        error={errorMessage}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={signIn.sendCode}
      />
      <Column gap="xs">
        <Button
          label={t(canRetry ? 'common.retry' : 'signIn.sendCode')}
          loading={signIn.isSending}
          onPress={signIn.sendCode}
        />
        <PublicPageLinks pages={['terms', 'privacy', 'support']} />
      </Column>
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { ErrorBanner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { ChoiceRow } from '@/components/shared/choice-row';
import { Field } from '@/components/shared/field';
import { LanguagePicker } from '@/components/shared/language-picker';
import { Column } from '@/components/shared/layout';
import { PublicPageLinks } from '@/components/shared/public-page-links';
import { ScreenTitle } from '@/components/shared/screen-title';
import { WelcomeLayout } from '@/components/sign-in/welcome-layout';
import { useProfileForm } from '@/hooks/account/use-profile-form';
import { setLanguage, useLanguage } from '@/services/language';
import { signOut } from '@/services/sign-out';
import { ProfileFields } from './profile-fields';

export function ProfileSetup(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useProfileForm();
  return (
    <WelcomeLayout>
      <ScreenTitle>
        <AppText variant="title">{t('profile.setupTitle')}</AppText>
      </ScreenTitle>
      <ProfileFields form={form} />
      <Field label={t('common.language')}>
        <LanguagePicker value={language} onChange={setLanguage} />
      </Field>
      <Column gap="xs">
        <ChoiceRow
          role="checkbox"
          label={t('profile.acceptTerms')}
          {...form.acceptTerms}
          error={form.acceptTerms.error && t('profile.termsRequired')}
        />
        <PublicPageLinks pages={['terms', 'privacy']} />
        <ErrorBanner error={form.error} />
        <Button
          label={t('profile.finish')}
          loading={form.isSaving}
          requiresConnection
          onPress={form.saveProfile}
        />
        <Button compact variant="text" label={t('signIn.changeContact')} onPress={signOut} />
      </Column>
    </WelcomeLayout>
  );
}

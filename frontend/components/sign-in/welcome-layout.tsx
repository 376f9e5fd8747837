import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DeltaScene } from '@/components/artwork/delta-scene';
import { Wordmark } from '@/components/artwork/wordmark';
import { AppText } from '@/components/shared/app-text';
import { Card } from '@/components/shared/card';
import { FormScrollView } from '@/components/shared/form-scroll-view';
import { KeyboardAvoidingView } from '@/components/shared/keyboard-avoidance';
import { useTheme } from '@/contexts/theme';
import { useStyles } from './styles/welcome-layout.styles';

/** The full-bleed artwork and wordmark, with `children` in a frosted card. */
export function WelcomeLayout({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <FormScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}

        alwaysBounceVertical={false}
      >
        <View style={styles.artwork}>
          <DeltaScene scheme={scheme} />
          <View role="heading" aria-label="TuleRuta">
            <Wordmark height={52} color={colors.onHeader} />
          </View>
          <AppText
            variant="row"
            color="onHeader"
            maxFontSizeMultiplier={1.3}
            style={styles.tagline}
          >
            {t('signIn.tagline')}
          </AppText>
        </View>
        <Card frosted style={styles.card}>
          {children}
        </Card>
      </FormScrollView>
    </KeyboardAvoidingView>
  );
}

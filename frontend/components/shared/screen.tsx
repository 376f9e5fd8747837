import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '@/hooks/use-is-online';
import { Banner } from './banner';
import { KeyboardAvoidingView } from './keyboard-avoidance';
import { useStyles } from './styles/screen.styles';

interface ScreenProps extends PropsWithChildren {
  /** Fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** The root of every screen: safe areas, keyboard avoidance and the offline banner. */
export function Screen({ footer, children }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const isFocused = useIsFocused();
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    // The keyboard covers the bottom inset.
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      enabled={isFocused}
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View style={[styles.statusBar, { height: insets.top }]} />
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={t('common.offline.banner')}
          style={styles.offlineBanner}
        />
      )}
      <View style={styles.screen}>{children}</View>
      {footer && <View style={styles.footer}>{footer}</View>}
      <View style={[Boolean(footer) && styles.footerInset, { height: bottomInset }]} />
    </KeyboardAvoidingView>
  );
}

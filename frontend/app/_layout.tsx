import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { IncomingPush } from '@/components/notices/incoming-push';
import { NoticeLinkHandler } from '@/components/notices/notice-link-handler';
import { ToastHost } from '@/components/shared/toast-host';
import { ScreenFocusProvider } from '@/components/shell/screen-focus-provider';
import { useTheme } from '@/contexts/theme';
import { useMidnightRefresh } from '@/hooks/rides/use-midnight-refresh';
import { useReceiptRetry } from '@/hooks/pro/use-receipt-retry';
import { useAccountSync } from '@/hooks/use-account-sync';
import { usePushRegistration } from '@/hooks/notices/use-push-registration';
import { useLiveUpdates } from '@/hooks/use-live-updates';
import { useOfflineData } from '@/hooks/use-offline-data';

// A screen opened from a link has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

// In a browser, a card gives the screens under it `display: none`. Their lists would then measure
// zero, render every row and load every page. `Screen` hides them without losing their layout.
const PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card';

export default function RootLayout(): ReactNode {
  const { colors } = useTheme();
  useAccountSync();
  useReceiptRetry();
  usePushRegistration();
  useMidnightRefresh();
  useLiveUpdates();
  useOfflineData();

  return (
    <>
      {/* Overrides the StatusBar that expo-router mounts after the root's. */}
      <StatusBar style="light" />
      <Stack
        screenOptions={{
          headerShown: false,
          presentation: PRESENTATION,
          contentStyle: { backgroundColor: colors.page },
        }}
        screenLayout={({ children }) => <ScreenFocusProvider>{children}</ScreenFocusProvider>}
      />
      <NoticeLinkHandler />
      <IncomingPush />
      <ToastHost />
    </>
  );
}

import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ToastHost } from '@/components/shared/toast-host';
import { useTheme } from '@/contexts/theme';
import { useAccountSync } from '@/hooks/use-account-sync';
import { useLiveUpdates } from '@/hooks/use-live-updates';

// A screen opened from a link has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  const { colors } = useTheme();
  useAccountSync();
  useLiveUpdates();

  return (
    <>
      <StatusBar style="light" />
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}
      />
      <ToastHost />
    </>
  );
}

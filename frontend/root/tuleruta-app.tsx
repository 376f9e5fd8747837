// The root component of both entry points.

import './i18n-config';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { lazy, Suspense, type PropsWithChildren, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { KeyboardProvider } from '@/components/shared/keyboard-avoidance';
import { AppFrame } from '@/components/shell/app-frame';
import { CrashBoundary } from '@/components/shell/crash-boundary';
import { LaunchScreen } from '@/components/shell/launch-screen';
import { SignInScreen } from '@/components/sign-in/sign-in-screen';
import { ServicesContext, type AppServices } from '@/contexts/services';
import { ThemeProvider } from '@/contexts/theme';
import { useInitialLocation } from '@/hooks/use-initial-location';
import { useStartup } from '@/hooks/use-startup';
import { queryClient } from '@/services/query-client';
import { useSessionUser } from '@/services/session';

// A separate bundle on the web, so that sign-in does not wait for the router and every screen.
const importSignedInApp = () => import('./signed-in-app');
const SignedInApp = lazy(importSignedInApp);

// A failure is ignored, because `lazy` imports the bundle again after sign-in.
const preloadSignedInApp = (): void => void importSignedInApp().catch(() => undefined);

/** `children` are drawn over the app. */
export function TuleRutaApp({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>): ReactNode {
  const isReady = useStartup();
  const user = useSessionUser();
  const location = useInitialLocation(user);
  if (!isReady) return null;

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider>
          <ThemeProvider>
            <StatusBar style="light" />
            <KeyboardProvider preload={false}>
              <AppFrame>
                <CrashBoundary>
                  <Suspense fallback={<LaunchScreen />}>
                    {user ? (
                      <SignedInApp key={user.id} user={user} location={location} />
                    ) : (
                      <SignInScreen onCodeSent={preloadSignedInApp} />
                    )}
                  </Suspense>
                </CrashBoundary>
                {children}
              </AppFrame>
            </KeyboardProvider>
          </ThemeProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

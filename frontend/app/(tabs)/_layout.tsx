import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { PushDeniedBanner } from '@/components/notices/push-denied-banner';
import { ScreenFocusProvider } from '@/components/shell/screen-focus-provider';
import { TabBar } from '@/components/tabs/tab-bar';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenLayout={({ children }) => <ScreenFocusProvider>{children}</ScreenFocusProvider>}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <PushDeniedBanner />
          <TabBar {...props} />
        </>
      )}
    />
  );
}

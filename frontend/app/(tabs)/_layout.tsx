import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { PushDeniedBanner } from '@/components/notices/push-denied-banner';
import { ScreenFocusProvider } from '@/components/shell/screen-focus-provider';
import { TabBar } from '@/components/tabs/tab-bar';

// With `firstRoute`, the Home tab goes back in a browser's history. After a link to another tab,
// that entry belongs to the previous site.
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      backBehavior={BACK_BEHAVIOR}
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

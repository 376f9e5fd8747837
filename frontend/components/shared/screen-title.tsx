import { use, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { ScreenFocusContext } from '@/contexts/screen-focus';
import { useInitialFocus } from '@/hooks/use-initial-focus';
import { NO_OUTLINE } from '@/styles/no-outline';

/** A screen's main heading. It takes the focus as the screen shows, so screen readers say it. */
export function ScreenTitle(viewProps: Pick<ViewProps, 'aria-label' | 'children'>): ReactNode {
  const ref = useInitialFocus(use(ScreenFocusContext));
  return (
    <View {...viewProps} ref={ref} accessible role="heading" tabIndex={-1} style={NO_OUTLINE} />
  );
}

import { use, useEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { ScreenFocusContext } from '@/contexts/screen-focus';
import { focusTitle } from '@/services/focus-title';
import { NO_OUTLINE } from '@/styles/no-outline';

/** A screen's main heading. It takes the focus as the screen shows, so screen readers say it. */
export function ScreenTitle(viewProps: Pick<ViewProps, 'aria-label' | 'children'>): ReactNode {
  const titleRef = useRef<View>(null);
  const isScreenFocused = use(ScreenFocusContext);

  useEffect(() => {
    if (isScreenFocused && titleRef.current) focusTitle(titleRef.current);
  }, [isScreenFocused]);

  return (
    <View
      {...viewProps}
      ref={titleRef}
      accessible
      role="heading"
      tabIndex={-1}
      style={NO_OUTLINE}
    />
  );
}

import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useInitialFocus } from '@/hooks/use-initial-focus';
import { NO_OUTLINE } from '@/styles/no-outline';

interface FocusableHeadingProps extends PropsWithChildren {
  autoFocus: boolean;
  'aria-label'?: string;
  'aria-level'?: number;
}

/** A heading that takes the focus when `autoFocus` becomes true, so that screen readers say it. */
export function FocusableHeading({ autoFocus, ...viewProps }: FocusableHeadingProps): ReactNode {
  const ref = useInitialFocus(autoFocus);
  return (
    <View {...viewProps} ref={ref} accessible role="heading" tabIndex={-1} style={NO_OUTLINE} />
  );
}

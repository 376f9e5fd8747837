import { use, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { ScreenFocusContext } from '@/contexts/screen-focus';
import { FocusableHeading } from './focusable-heading';

/** A screen's main heading. It takes the focus as the screen shows. */
export function ScreenTitle(viewProps: Pick<ViewProps, 'aria-label' | 'children'>): ReactNode {
  return <FocusableHeading {...viewProps} autoFocus={use(ScreenFocusContext)} />;
}

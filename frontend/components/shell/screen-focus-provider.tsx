import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScreenFocusContext } from '@/contexts/screen-focus';

export function ScreenFocusProvider({ children }: PropsWithChildren): ReactNode {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>;
}

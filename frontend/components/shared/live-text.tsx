import type { ReactNode } from 'react';
import { useAnnouncement } from '@/hooks/use-announcement';
import { AppText, type AppTextProps } from './app-text';

/** Text that screen readers announce when it appears or changes. */
export function LiveText({
  children,
  ...textProps
}: AppTextProps & { children?: string }): ReactNode {
  useAnnouncement(children);
  if (!children) return null;
  return (
    <AppText role="status" {...textProps}>
      {children}
    </AppText>
  );
}

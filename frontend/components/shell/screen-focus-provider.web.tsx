import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScreenFocusContext } from '@/contexts/screen-focus';

const FILL_STYLE = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } as const;

/** Also takes a covered screen out of the tab order, and restores its focused control afterwards. */
export function ScreenFocusProvider({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  const screenRef = useRef<HTMLDivElement>(null);
  const lastControlRef = useRef<HTMLElement>(null);

  useLayoutEffect(() => {
    if (isFocused) lastControlRef.current?.focus({ preventScroll: true });
    else lastControlRef.current = screenRef.current?.querySelector('button:focus') ?? null;
  }, [isFocused]);

  // Unlike `visibility` and `inert`, this is not inherited, so it does not restyle the whole screen.
  const contentVisibility = isFocused ? 'visible' : 'hidden';
  return (
    <div ref={screenRef} style={{ ...FILL_STYLE, contentVisibility }}>
      <ScreenFocusContext value={isFocused}>{children}</ScreenFocusContext>
    </div>
  );
}

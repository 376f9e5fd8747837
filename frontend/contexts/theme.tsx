import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import {
  COLORS,
  LARGE_FONT_SCALE,
  NARROW_SCREEN_WIDTH,
  SPACE,
  type ColorScheme,
  type Theme,
} from '@/constants/theme';

function createTheme(scheme: ColorScheme, isNarrow: boolean, isLargeText: boolean): Theme {
  return {
    scheme,
    colors: COLORS[scheme],
    pageMargin: isNarrow ? SPACE.lg : SPACE.xl,
    isLargeText,
  };
}

const ThemeContext = createContext(createTheme('light', false, false));

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width <= NARROW_SCREEN_WIDTH;
  const isLargeText = fontScale >= LARGE_FONT_SCALE;
  const theme = useMemo(
    () => createTheme(scheme, isNarrow, isLargeText),
    [scheme, isNarrow, isLargeText],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = (): Theme => use(ThemeContext);

import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import {
  COLORS,
  NARROW_SCREEN_WIDTH,
  SPACE,
  type ColorScheme,
  type Theme,
} from '@/constants/theme';

function createTheme(scheme: ColorScheme, isNarrow: boolean): Theme {
  return { scheme, colors: COLORS[scheme], pageMargin: isNarrow ? SPACE.lg : SPACE.xl };
}

const ThemeContext = createContext(createTheme('light', false));

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isNarrow = useWindowDimensions().width <= NARROW_SCREEN_WIDTH;
  const theme = useMemo(() => createTheme(scheme, isNarrow), [scheme, isNarrow]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = (): Theme => use(ThemeContext);

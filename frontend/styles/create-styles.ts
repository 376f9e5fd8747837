import { StyleSheet } from 'react-native';
import type { Theme } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';

/** Returns a hook that gives the style sheet for the current theme, built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const sheets = new WeakMap<Theme, Styles>();

  function getSheet(theme: Theme): Styles {
    const sheet = sheets.get(theme) ?? StyleSheet.create(buildStyles(theme));
    sheets.set(theme, sheet);
    return sheet;
  }

  return function useStyles() {
    return getSheet(useTheme());
  };
}

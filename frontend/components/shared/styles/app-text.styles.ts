import { TEXT_VARIANTS } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';
import { mapValues } from '@/utils/map-values';

export const useStyles = createStyles(() => ({
  ...TEXT_VARIANTS,
  // Without `flexShrink`, text in a row overflows on phones instead of wrapping.
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%', includeFontPadding: false },
  centered: { textAlign: 'center' },
}));

// A sheet, because react-native-web recompiles an inline style on every render.
export const useColorStyles = createStyles(({ colors }) =>
  mapValues(colors, (color) => ({ color })),
);

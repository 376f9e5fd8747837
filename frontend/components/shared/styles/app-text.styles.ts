import { TEXT_VARIANTS } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(() => ({
  ...TEXT_VARIANTS,
  // Without `flexShrink`, text in a row overflows on phones instead of wrapping.
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%', includeFontPadding: false },
  centered: { textAlign: 'center' },
}));

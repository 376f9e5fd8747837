import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ isLargeText }) => ({
  grid: { alignItems: 'flex-start' },
  // Two cells a row, or one where the screen is too narrow or the text too large for two.
  cell: {
    alignItems: 'flex-start',
    flexGrow: 1,
    flexBasis: isLargeText ? '100%' : '40%',
    minWidth: 136,
  },
}));

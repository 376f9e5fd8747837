import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(() => ({
  grid: { alignItems: 'flex-start' },
  // Two cells a row, or one where the screen is too narrow for two.
  cell: { alignItems: 'flex-start', flexGrow: 1, flexBasis: '40%', minWidth: 136 },
}));

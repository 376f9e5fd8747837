import { MAX_COLUMN_WIDTH } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  frame: { flex: 1, alignItems: 'center', backgroundColor: colors.header },
  dimmer: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
}));

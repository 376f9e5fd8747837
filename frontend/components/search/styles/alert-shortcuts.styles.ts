import { RADIUS, SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors, pageMargin }) => ({
  row: { flexGrow: 1, gap: SPACE.sm, paddingHorizontal: pageMargin, paddingBottom: SPACE.md },
  // A single chip fills the row. With several, the next one shows at the edge.
  chip: {
    width: 284,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.neutralTint,
  },
  shortcut: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingVertical: 6,
  },
}));

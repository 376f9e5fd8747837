import { MAX_COLUMN_WIDTH, RADIUS, SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors, pageMargin }) => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  fullHeight: { flex: 1 },
  // A browser would otherwise select the title, or pull the page to refresh it.
  dragArea: { userSelect: 'none', touchAction: 'none' },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.fieldBorder,
  },
  header: {
    paddingLeft: pageMargin,
    paddingRight: pageMargin - SPACE.md,
    paddingVertical: SPACE.sm,
  },
  content: { gap: SPACE.md, paddingHorizontal: pageMargin, paddingBottom: SPACE.lg },
  footer: { paddingTop: SPACE.sm },
}));

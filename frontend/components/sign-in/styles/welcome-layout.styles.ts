import { RADIUS, SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors, pageMargin }) => ({
  screen: { flex: 1, backgroundColor: colors.header },
  content: { flexGrow: 1 },
  artwork: {
    flexGrow: 1,
    gap: SPACE.md,
    paddingHorizontal: pageMargin,
    paddingTop: SPACE.xl * 1.5,
    paddingBottom: 112,
  },
  tagline: { maxWidth: 250 },
  card: {
    marginTop: -RADIUS.sheet,
    marginHorizontal: SPACE.lg,
    marginBottom: SPACE.lg,
    padding: pageMargin - SPACE.xs,
    paddingBottom: SPACE.sm,
  },
}));

import { SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors, pageMargin }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  statusBar: { backgroundColor: colors.header },
  offlineBanner: { borderRadius: 0, paddingHorizontal: pageMargin, paddingVertical: SPACE.sm },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: pageMargin,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  footerInset: { backgroundColor: colors.card },
}));

import { RADIUS, SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';
import { NO_OUTLINE } from '@/styles/no-outline';

export const useStyles = createStyles(({ colors, pageMargin }) => ({
  dialog: {
    flexShrink: 1,
    overflow: 'hidden',
    width: '100%',
    maxWidth: 380,
    marginBottom: SPACE.xl * 2,
    borderRadius: RADIUS.dialog,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  content: { gap: SPACE.lg, padding: pageMargin, paddingTop: SPACE.xl, paddingBottom: SPACE.lg },
  message: { ...NO_OUTLINE, alignSelf: 'stretch' },
  footer: {
    gap: SPACE.md,
    paddingHorizontal: pageMargin,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
}));

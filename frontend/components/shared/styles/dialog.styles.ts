import { RADIUS, SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors, pageMargin }) => ({
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 380,
    marginBottom: SPACE.xl * 2,
    borderRadius: RADIUS.dialog,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  content: { gap: SPACE.lg, padding: pageMargin, paddingTop: SPACE.xl, paddingBottom: SPACE.lg },
}));

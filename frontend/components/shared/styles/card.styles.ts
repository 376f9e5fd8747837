import { RADIUS, SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  frosted: { borderRadius: RADIUS.sheet, backgroundColor: colors.frostedCard },
}));

import { RADIUS, SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary },
}));

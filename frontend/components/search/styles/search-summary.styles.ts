import { SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    paddingLeft: SPACE.lg,
    borderColor: colors.fieldBorder,
  },
}));

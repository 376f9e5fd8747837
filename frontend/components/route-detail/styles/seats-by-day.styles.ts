import { RADIUS, SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  day: {
    minWidth: 38,
    maxWidth: 84,
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: 6,
    borderRadius: RADIUS.field,
    backgroundColor: colors.tint,
  },
  fullDay: { backgroundColor: colors.neutralTint },
}));

import { MIN_TARGET_SIZE, SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  tab: {
    position: 'absolute',
    top: 148,
    right: 0,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.xs,
    borderTopLeftRadius: SPACE.sm,
    borderBottomLeftRadius: SPACE.sm,
    backgroundColor: colors.pro,
  },
}));

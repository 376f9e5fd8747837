import { MIN_TARGET_SIZE, RADIUS } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors, isLargeText }) => ({
  days: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -8 },
  // Circles are smaller than their targets so that seven targets fit a 360-wide screen.
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    maxWidth: 68,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 3,
  },
  quarterTarget: { width: '25%', maxWidth: '25%' },
  circle: {
    minWidth: isLargeText ? 48 : 38,
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 4,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  selectedCircle: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

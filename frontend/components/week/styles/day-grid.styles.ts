import { RADIUS, SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  // Narrower than the page margin, so that seven 44-point targets fit a 320-point screen.
  grid: {
    gap: 2,
    marginBottom: SPACE.lg,
    paddingHorizontal: 6,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  week: { flexDirection: 'row' },
  weekday: { flex: 1 },
  cell: {
    flex: 1,
    minHeight: 50,
    alignItems: 'center',
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.field,
  },
  selectedCell: { backgroundColor: colors.primary },
}));

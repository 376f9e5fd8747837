import { MIN_TARGET_SIZE, SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ isLargeText }) => ({
  group: { gap: 0, padding: 0 },
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
  },
  stackedRow: { flexDirection: 'column', alignItems: 'flex-start' },
  switchLabel: {
    flex: isLargeText ? undefined : 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
  },
}));

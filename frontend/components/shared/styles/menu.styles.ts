import { SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(() => ({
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
}));

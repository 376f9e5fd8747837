import { RADIUS, SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  badge: { paddingHorizontal: SPACE.sm, paddingVertical: 3, borderRadius: RADIUS.card },
  count: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.error,
  },
}));

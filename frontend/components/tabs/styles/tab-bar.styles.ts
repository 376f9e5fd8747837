import { RADIUS, SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  // Not equal quarters, which would cut off "Solicitudes" on a narrow screen with large text.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACE.sm,
    paddingBottom: 6,
  },
  indicator: {
    paddingHorizontal: 18,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
  selectedIndicator: { backgroundColor: colors.tint },
  badge: { position: 'absolute', top: -5, left: 33 },
}));

import { MIN_TARGET_SIZE, RADIUS, SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  // The buttons' touch targets extend into the card's padding.
  headerButtons: { flexDirection: 'row', marginVertical: -SPACE.sm, marginRight: -SPACE.sm },
  pendingLink: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.warningTint,
  },
}));

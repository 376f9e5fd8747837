import { MIN_TARGET_SIZE, RADIUS } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  base: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  plain: {},
  tinted: { backgroundColor: colors.tint },
  primary: { backgroundColor: colors.primary },
  header: {
    backgroundColor: colors.headerButton,
    borderWidth: 1,
    borderColor: colors.headerButtonBorder,
  },
  badge: { position: 'absolute', top: -4, right: -4 },
}));

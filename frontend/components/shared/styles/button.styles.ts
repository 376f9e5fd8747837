import { MIN_TARGET_SIZE, RADIUS, SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  base: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  compactContainer: { maxWidth: '100%' },
  grow: { flexGrow: 1 },
  compact: { minHeight: MIN_TARGET_SIZE, gap: 6, paddingHorizontal: SPACE.md },
  loading: { pointerEvents: 'none' },
  primary: { backgroundColor: colors.primary },
  tinted: { backgroundColor: colors.tint },
  outlined: { borderWidth: 1, borderColor: colors.primary },
  text: { minHeight: MIN_TARGET_SIZE },
  danger: { backgroundColor: colors.error },
  dangerOutlined: { borderWidth: 1, borderColor: colors.error },
}));

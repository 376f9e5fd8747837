import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  headline: { alignItems: 'baseline', rowGap: 0 },
  plot: {
    height: 72,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    borderBottomWidth: 1,
    borderBottomColor: colors.fieldBorder,
  },
  bar: {
    flex: 1,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.primary,
  },
}));

import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: 25,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  segment: { flexGrow: 1, borderWidth: 0, paddingHorizontal: 4 },
}));

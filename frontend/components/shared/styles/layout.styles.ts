import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  spaceBetween: { justifyContent: 'space-between' },
  centeredRow: { justifyContent: 'center' },
  centeredColumn: { alignItems: 'center' },
  divider: { height: 1, backgroundColor: colors.outline },
}));

import { RADIUS, SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors, isLargeText }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  ruledRow: { borderTopWidth: 1, borderTopColor: colors.outline },
  // Large text puts the feature on a line of its own, above its values. Centred cells on
  // wrapped lines would overflow their row on phones.
  featureCell: {
    flexGrow: 4,
    flexBasis: isLargeText ? '100%' : 0,
    justifyContent: isLargeText ? 'flex-start' : 'center',
    paddingVertical: SPACE.sm,
  },
  valueCell: {
    flex: 3,
    minWidth: '25%',
    alignItems: 'center',
    justifyContent: isLargeText ? 'flex-start' : 'center',
    paddingVertical: 10,
  },
  proCell: { flex: 4, backgroundColor: colors.warningTint },
  firstProCell: { borderTopLeftRadius: RADIUS.field, borderTopRightRadius: RADIUS.field },
  lastProCell: { borderBottomLeftRadius: RADIUS.field, borderBottomRightRadius: RADIUS.field },
}));

import { RADIUS, SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors, isLargeText }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  ruledRow: { borderTopWidth: 1, borderTopColor: colors.outline },
  // Large text puts the feature on a line of its own, above its values. Centred cells on
  // wrapped lines would overflow their row on phones.
  featureCell: {
    flexGrow: 1,
    flexBasis: isLargeText ? '100%' : '36%',
    justifyContent: isLargeText ? 'flex-start' : 'center',
    paddingVertical: SPACE.sm,
  },
  valueCell: {
    flexGrow: 1,
    // Not `minWidth`, to which Yoga adds the cell's share of the free space.
    flexBasis: '27%',
    alignItems: 'center',
    justifyContent: isLargeText ? 'flex-start' : 'center',
    paddingVertical: 10,
  },
  proCell: { flexBasis: '36%', backgroundColor: colors.warningTint },
  firstProCell: { borderTopLeftRadius: RADIUS.field, borderTopRightRadius: RADIUS.field },
  lastProCell: { borderBottomLeftRadius: RADIUS.field, borderBottomRightRadius: RADIUS.field },
}));

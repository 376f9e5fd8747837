import { RADIUS, SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  ruledRow: { borderTopWidth: 1, borderTopColor: colors.outline },
  featureCell: { flex: 4, justifyContent: 'center', paddingVertical: SPACE.sm },
  valueCell: {
    flex: 3,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 10,
  },
  proCell: { flex: 4, backgroundColor: colors.warningTint },
  firstProCell: { borderTopLeftRadius: RADIUS.field, borderTopRightRadius: RADIUS.field },
  lastProCell: { borderBottomLeftRadius: RADIUS.field, borderBottomRightRadius: RADIUS.field },
}));

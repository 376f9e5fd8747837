import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';
import { mapValues } from '@/utils/map-values';

export const useStyles = createStyles(({ colors, isLargeText }) => ({
  grow: { flex: 1 },
  wideForLargeText: isLargeText ? { minWidth: '75%' } : {},
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  spaceBetween: { justifyContent: 'space-between' },
  centeredRow: { justifyContent: 'center' },
  centeredColumn: { alignItems: 'center' },
  divider: { height: 1, backgroundColor: colors.outline },
}));

export const gapStyles = StyleSheet.create(mapValues(SPACE, (gap) => ({ gap })));

import type { ViewStyle } from 'react-native';
import { MAP_COLORS } from '@/constants/map-colors';
import { RADIUS } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

const createDisc = (size: number, borderWidth: number): ViewStyle => ({
  minWidth: size,
  minHeight: size,
  borderWidth,
  borderRadius: RADIUS.pill,
  alignItems: 'center',
  justifyContent: 'center',
});

export const useStyles = createStyles(({ scheme, colors }) => {
  const { pinOutline } = MAP_COLORS[scheme];
  return {
    origin: { ...createDisc(20, 6), borderColor: colors.primary, backgroundColor: pinOutline },
    destination: { alignItems: 'center' },
    dropOff: { ...createDisc(14, 2), borderColor: pinOutline, backgroundColor: colors.primary },
    result: { ...createDisc(22, 1.5), borderColor: colors.primary, backgroundColor: colors.card },
    selectedResult: {
      ...createDisc(30, 2),
      borderColor: pinOutline,
      backgroundColor: colors.primary,
    },
  };
});

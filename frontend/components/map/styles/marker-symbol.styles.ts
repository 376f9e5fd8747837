import type { ViewStyle } from 'react-native';
import { MAP_COLORS } from '@/constants/map-colors';
import { RADIUS } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';
import { RESULT_MARKER_DIAMETERS } from '@/utils/marker-collisions';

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
  const resultColors = { borderColor: colors.primary, backgroundColor: colors.card };
  return {
    origin: { ...createDisc(20, 6), borderColor: colors.primary, backgroundColor: pinOutline },
    destination: { alignItems: 'center' },
    dropOff: { ...createDisc(14, 2), borderColor: pinOutline, backgroundColor: colors.primary },
    result: { ...createDisc(RESULT_MARKER_DIAMETERS.result, 1.5), ...resultColors },
    resultDot: { ...createDisc(RESULT_MARKER_DIAMETERS.resultDot, 2), ...resultColors },
    selectedResult: {
      ...createDisc(RESULT_MARKER_DIAMETERS.selectedResult, 2),
      borderColor: pinOutline,
      backgroundColor: colors.primary,
    },
  };
});

import { StyleSheet } from 'react-native';
import { MAP_COLORS } from '@/constants/map-colors';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ scheme, colors }) => ({
  map: { overflow: 'hidden', backgroundColor: MAP_COLORS[scheme].land },
  framed: { borderRadius: RADIUS.card, borderWidth: 1, borderColor: colors.outline },
  flexible: { flex: 1 },
  centerPin: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  // Covers `centerPin`.
  placeholder: {
    flex: 1,
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: SPACE.lg,
    backgroundColor: MAP_COLORS[scheme].land,
  },
  zoomButtons: { position: 'absolute', top: SPACE.sm, right: SPACE.sm, gap: SPACE.sm },
  credit: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  cornerCredit: {
    position: 'absolute',
    right: SPACE.sm,
    justifyContent: 'flex-end',
    paddingBottom: 2,
  },
  creditText: {
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.frostedCard,
  },
}));

import { RADIUS, SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

const VISIBLE_MAP_HEIGHT = 220;

export const useStyles = createStyles(({ colors, pageMargin }) => ({
  topBar: { marginBottom: SPACE.lg },
  header: { height: VISIBLE_MAP_HEIGHT + RADIUS.sheet, backgroundColor: colors.neutralTint },
  buttons: {
    position: 'absolute',
    zIndex: 1,
    top: SPACE.md,
    left: pageMargin,
    right: pageMargin,
    pointerEvents: 'box-none',
  },
  // The extra point hides a hairline of map at fractional pixel ratios.
  sheetEdge: {
    position: 'absolute',
    right: 0,
    bottom: -1,
    left: 0,
    height: RADIUS.sheet + 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.page,
  },
}));

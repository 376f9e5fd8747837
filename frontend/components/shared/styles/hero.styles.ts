import { RADIUS, SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors, pageMargin }) => ({
  banner: { justifyContent: 'space-between', backgroundColor: colors.header },
  scene: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  // Keeps the car's wheels above the floating content.
  raisedScene: { bottom: SPACE.lg },
  heading: {
    alignItems: 'flex-start',
    paddingHorizontal: pageMargin,
    paddingTop: SPACE.lg,
    paddingBottom: 72,
  },
  // Beside a back button, a full-size title would run into the sun.
  indentedTitle: { fontSize: 24, lineHeight: 30 },
  // The negative margin hides a hairline of artwork at fractional pixel ratios.
  sheetEdge: {
    height: RADIUS.sheet,
    marginBottom: -1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.page,
  },
  sheetContent: {
    gap: SPACE.md,
    marginTop: -SPACE.sm,
    paddingHorizontal: pageMargin,
    paddingBottom: SPACE.md,
  },
}));

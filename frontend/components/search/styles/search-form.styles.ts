import { SPACE, TEXT_VARIANTS } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(() => ({
  // Starts under the first label, which centres the button between the two boxes.
  swapButton: {
    position: 'absolute',
    top: TEXT_VARIANTS.label.lineHeight + SPACE.xs,
    right: SPACE.md,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  times: { alignItems: 'flex-end' },
  time: { flexGrow: 1, flexBasis: 136 },
}));

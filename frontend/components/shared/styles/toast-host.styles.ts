import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ pageMargin }) => ({
  // Above the tab bar or a screen's footer.
  container: {
    position: 'absolute',
    left: pageMargin,
    right: pageMargin,
    bottom: 112,
    pointerEvents: 'none',
  },
}));

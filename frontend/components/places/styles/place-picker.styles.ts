import { SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ pageMargin }) => ({
  searchField: { paddingHorizontal: pageMargin, paddingBottom: SPACE.sm },
  content: { gap: SPACE.md, paddingHorizontal: pageMargin, paddingVertical: SPACE.sm },
  pinStep: { paddingHorizontal: pageMargin, paddingBottom: SPACE.sm },
  // Over the map, because a banner beside it would resize the map and move the pin.
  mapNotice: {
    position: 'absolute',
    left: SPACE.sm,
    right: SPACE.sm,
    bottom: SPACE.xl,
    pointerEvents: 'none',
  },
}));

import { SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(() => ({
  // The chips scroll to the card's edges.
  scroller: { marginHorizontal: -SPACE.lg },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
}));

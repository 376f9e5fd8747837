import { MIN_TARGET_SIZE, SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(() => ({
  // Extends the target into the card's padding.
  link: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    margin: -SPACE.md,
    padding: SPACE.md,
  },
}));

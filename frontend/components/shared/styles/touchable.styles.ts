import { PRESSED_SCALE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(() => ({
  pressed: { opacity: 0.78 },
  scaled: { transform: [{ scale: PRESSED_SCALE }] },
  disabled: { opacity: 0.5 },
}));

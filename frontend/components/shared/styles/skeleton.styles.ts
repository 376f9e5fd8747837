import { RADIUS, SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  cards: { gap: SPACE.md },
  bar: { height: 16, borderRadius: RADIUS.pill, backgroundColor: colors.neutralTint },
}));

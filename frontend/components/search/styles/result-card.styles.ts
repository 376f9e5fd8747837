import { SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  selected: { padding: SPACE.lg - 1, borderWidth: 2, borderColor: colors.primary },
}));

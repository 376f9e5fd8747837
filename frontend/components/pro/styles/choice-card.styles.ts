import { SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  card: { paddingVertical: SPACE.md, borderWidth: 2 },
  selected: { borderColor: colors.primary },
}));

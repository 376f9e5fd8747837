import { SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  bar: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, backgroundColor: colors.header },
}));

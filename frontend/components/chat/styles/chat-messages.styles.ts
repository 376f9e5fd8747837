import { SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ pageMargin }) => ({
  banner: { paddingHorizontal: pageMargin, paddingVertical: SPACE.sm },
}));

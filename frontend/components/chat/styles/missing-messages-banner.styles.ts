import { SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors, pageMargin }) => ({
  banner: {
    paddingHorizontal: pageMargin,
    paddingVertical: SPACE.xs,
    backgroundColor: colors.errorTint,
  },
}));

import { SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ pageMargin }) => ({
  topSpacer: { height: SPACE.lg },
  block: { gap: SPACE.md, paddingHorizontal: pageMargin, paddingBottom: SPACE.md },
  content: { gap: SPACE.lg, paddingHorizontal: pageMargin, paddingBottom: SPACE.xl },
}));

import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ pageMargin }) => ({
  banner: { borderRadius: 0, paddingHorizontal: pageMargin },
}));

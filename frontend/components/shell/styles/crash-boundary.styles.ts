import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ pageMargin }) => ({
  screen: { flex: 1, justifyContent: 'center', padding: pageMargin },
}));

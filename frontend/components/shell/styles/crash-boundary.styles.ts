import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ pageMargin }) => ({
  content: { flexGrow: 1, justifyContent: 'center', padding: pageMargin },
}));

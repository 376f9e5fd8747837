import { SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ pageMargin }) => ({
  container: { flex: 1 },
  header: { gap: SPACE.sm, paddingTop: SPACE.lg, paddingHorizontal: pageMargin },
  content: { paddingBottom: SPACE.md },
  scrollButton: { position: 'absolute', right: pageMargin, bottom: SPACE.md },
}));

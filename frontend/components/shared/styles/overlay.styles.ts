import { SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: { flex: 1, alignItems: 'center' },
  center: { justifyContent: 'center', paddingHorizontal: SPACE.lg },
  bottom: { justifyContent: 'flex-end' },
}));

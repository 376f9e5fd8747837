import { RADIUS, SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ isLargeText }) => ({
  banner: { padding: SPACE.md, borderRadius: RADIUS.field },
  message: { alignItems: isLargeText ? 'flex-start' : 'center' },
}));

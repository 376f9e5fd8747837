import { RADIUS, SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(() => ({
  banner: { padding: SPACE.md, borderRadius: RADIUS.field },
}));

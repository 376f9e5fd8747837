import { MIN_TARGET_SIZE, SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(() => ({
  link: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACE.sm },
  label: { textDecorationLine: 'underline' },
}));

import { MIN_TARGET_SIZE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(() => ({
  countdown: { minHeight: MIN_TARGET_SIZE },
}));

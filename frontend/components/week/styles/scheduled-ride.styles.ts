import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(() => ({
  skippedTime: { textDecorationLine: 'line-through' },
}));

import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(() => ({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
}));

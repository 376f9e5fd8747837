import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(() => ({
  fieldPair: { alignItems: 'flex-start' },
  pairedField: { flexGrow: 1, flexShrink: 1 },
}));

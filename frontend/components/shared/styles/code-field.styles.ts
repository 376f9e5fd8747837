import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(() => ({
  digits: { flexDirection: 'row', gap: 6 },
  digit: { flex: 1, minHeight: 56, justifyContent: 'center', paddingHorizontal: 0 },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  hiddenInput: {
    position: 'absolute',
    inset: 0,
    opacity: 0.02,
    color: 'transparent',
    fontSize: 16,
  },
}));

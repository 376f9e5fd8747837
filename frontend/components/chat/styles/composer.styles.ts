import { Platform } from 'react-native';
import { MIN_TARGET_SIZE, SPACE, TEXT_VARIANTS } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors, pageMargin }) => ({
  quickReplies: { flexGrow: 0, marginHorizontal: -pageMargin },
  quickRepliesContent: { gap: SPACE.sm, paddingHorizontal: pageMargin },
  inputRow: { alignItems: 'flex-end' },
  input: {
    ...TEXT_VARIANTS.input,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    maxHeight: 120,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 9,
    borderRadius: MIN_TARGET_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    outlineColor: colors.primary,
    backgroundColor: colors.page,
    color: colors.text,
    includeFontPadding: false,
    // A multiline input grows with its text on phones, but a textarea does not.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  invalidInput: { borderColor: colors.error, outlineColor: colors.error },
}));

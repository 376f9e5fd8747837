import { RADIUS, SPACE, TEXT_VARIANTS } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';
import { NO_OUTLINE } from '@/styles/no-outline';

export const useStyles = createStyles(({ colors }) => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  focusedBox: {
    borderColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: colors.primary,
  },
  stepperBox: { justifyContent: 'space-between', paddingHorizontal: 2, borderRadius: RADIUS.pill },
  invalidBox: { borderColor: colors.error, outlineColor: colors.error },
  // The box shows the focus, so the input's own outline is off.
  input: {
    ...TEXT_VARIANTS.input,
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACE.md,
    color: colors.text,
    includeFontPadding: false,
    ...NO_OUTLINE,
  },
  visuallyHidden: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
  counter: { flexShrink: 0 },
  multilineInput: { minHeight: 88, textAlignVertical: 'top' },
  value: { flex: 1, paddingVertical: SPACE.sm },
}));

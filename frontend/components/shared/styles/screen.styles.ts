import { Platform, type ViewStyle } from 'react-native';
import { SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

// Unlike `visibility`, this is not inherited, so changing it does not restyle the whole screen.
const HIDDEN_CONTENT: ViewStyle & { contentVisibility: 'hidden' } = { contentVisibility: 'hidden' };

export const useStyles = createStyles(({ colors, pageMargin }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  // In a browser, the Tab key would otherwise reach the controls of inactive screens.
  unfocused: Platform.OS === 'web' ? HIDDEN_CONTENT : {},
  statusBar: { backgroundColor: colors.header },
  offlineBanner: { borderRadius: 0, paddingHorizontal: pageMargin, paddingVertical: SPACE.sm },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: pageMargin,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  footerInset: { backgroundColor: colors.card },
}));

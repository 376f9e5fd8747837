import { FONTS, SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACE.md },
  unreadCard: { borderColor: colors.primary },
  lines: { gap: 2 },
  timestamp: { flexShrink: 0 },
  unreadPreview: { fontFamily: FONTS.semibold },
}));

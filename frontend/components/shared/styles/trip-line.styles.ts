import { SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors, isLargeText }) => ({
  container: { flexGrow: 1, flexShrink: 1 },
  stop: { flexDirection: 'row', gap: SPACE.sm },
  marker: { alignItems: 'center', paddingTop: isLargeText ? 10 : 3 },
  line: {
    flex: 1,
    width: 2,
    marginTop: 1,
    marginBottom: -1,
    borderRadius: 1,
    backgroundColor: colors.fieldBorder,
  },
  originLabel: { paddingBottom: SPACE.sm },
}));

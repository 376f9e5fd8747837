import { RADIUS, SPACE } from '@/constants/theme';
import { createStyles } from '@/styles/create-styles';

export const useStyles = createStyles(({ colors, pageMargin }) => ({
  row: { paddingTop: SPACE.md, paddingHorizontal: pageMargin },
  groupedRow: { paddingTop: SPACE.xs },
  daySeparator: {
    alignSelf: 'center',
    marginTop: SPACE.sm,
    marginBottom: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.neutralTint,
  },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  ownBubble: { alignSelf: 'flex-end', borderBottomRightRadius: SPACE.xs },
  receivedBubble: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: SPACE.xs,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  text: { fontSize: 15, lineHeight: 22 },
  details: { justifyContent: 'flex-end' },
  failure: { justifyContent: 'flex-end', paddingVertical: SPACE.xs },
  failureCause: { textAlign: 'right' },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/shared/app-text';
import { useStyles } from './styles/quoted-text.styles';

/** A note or reason in a user's own words. Renders nothing when `text` is empty. */
export function QuotedText({ label, text }: { label: string; text?: string | null }): ReactNode {
  const styles = useStyles();
  if (!text) return null;
  return (
    <View accessible style={styles.quote}>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText>{text}</AppText>
    </View>
  );
}

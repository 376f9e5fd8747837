import { QUICK_REPLIES, type QuickReply } from '@tuleruta/contract/quick-replies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip } from '@/components/shared/chip';
import { useStyles } from './styles/composer.styles';

export function QuickReplies({ onSelect }: { onSelect: (reply: QuickReply) => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="group"
      accessibilityLabel={t('chat.quickRepliesLabel')}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.quickReplies}
      contentContainerStyle={styles.quickRepliesContent}
    >
      {QUICK_REPLIES.map((reply) => (
        <Chip key={reply} label={t(`chat.quickReplies.${reply}`)} onPress={() => onSelect(reply)} />
      ))}
    </ScrollView>
  );
}

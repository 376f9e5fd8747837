import { LIMITS } from '@tuleruta/contract/limits';
import { countCharacters } from '@tuleruta/contract/text';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, type TextInputKeyPressEvent } from 'react-native';
import { AppText } from '@/components/shared/app-text';
import { IconButton } from '@/components/shared/icon-button';
import { Row } from '@/components/shared/layout';
import { LiveText } from '@/components/shared/live-text';
import { useTheme } from '@/contexts/theme';
import { useComposer } from '@/hooks/chat/use-composer';
import { QuickReplies } from './quick-replies';
import { useStyles } from './styles/composer.styles';

const COUNTER_THRESHOLD = 0.9 * LIMITS.message.max;

/** In a browser, Enter sends and Shift+Enter breaks the line. On a phone, Return breaks the line. */
function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing } = nativeEvent as Partial<KeyboardEvent>;
  return Platform.OS === 'web' && key === 'Enter' && !shiftKey && !isComposing;
}

export function Composer({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const { text, error, canSend, setText, sendText, sendQuickReply } = useComposer(conversationId);
  const characterCount = countCharacters(text);

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (!isSendKey(event)) return;
    event.preventDefault();
    sendText();
  }

  function handleSendPress(): void {
    sendText();
    // The button is disabled next, and would drop the focus.
    inputRef.current?.focus();
  }

  return (
    <>
      {text === '' && <QuickReplies onSelect={sendQuickReply} />}
      <Row style={styles.inputRow}>
        <TextInput
          ref={inputRef}
          aria-label={t('chat.composer.label')}
          placeholder={t('chat.composer.label')}
          placeholderTextColor={colors.muted}
          multiline
          value={text}
          onChangeText={setText}
          onKeyPress={handleKeyPress}
          style={[styles.input, error !== undefined && styles.invalidInput]}
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t('chat.composer.send')}
          disabled={!canSend}
          onPress={handleSendPress}
        />
      </Row>
      {(error !== undefined || characterCount >= COUNTER_THRESHOLD) && (
        <Row>
          <AppText variant="caption" color={error ? 'error' : 'muted'}>
            {characterCount}/{LIMITS.message.max}
          </AppText>
          <LiveText role="alert" variant="badge" color="error">
            {error}
          </LiveText>
        </Row>
      )}
    </>
  );
}

import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/constants/theme';
import { FadeIn } from './fade-in';
import { useStyles } from './styles/overlay.styles';

interface OverlayProps extends PropsWithChildren {
  label: string;
  position: 'center' | 'bottom';
  /** Android's back button, or Escape. */
  onClose: () => void;
  closesOnBackdropPress: boolean;
}

/** iOS presents one modal at a time, so a second overlay must be rendered inside the first. */
export function Overlay({
  label,
  position,
  onClose,
  closesOnBackdropPress,
  children,
}: OverlayProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <FadeIn style={[styles.backdrop, { paddingTop: insets.top + SPACE.xl }]}>
        <KeyboardAvoidingView behavior="padding" style={[styles.content, styles[position]]}>
          {closesOnBackdropPress && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={onClose}
              style={StyleSheet.absoluteFill}
            />
          )}
          {children}
        </KeyboardAvoidingView>
      </FadeIn>
    </Modal>
  );
}

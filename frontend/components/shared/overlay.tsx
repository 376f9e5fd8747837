import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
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

const SetCoveredContext = createContext<((isCovered: boolean) => void) | null>(null);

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
  const [isCovered, setIsCovered] = useState(false);
  const setIsParentCovered = use(SetCoveredContext);

  useEffect(() => {
    setIsParentCovered?.(true);
    return () => setIsParentCovered?.(false);
  }, [setIsParentCovered]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={isCovered}
      onRequestClose={onClose}
    >
      {/* Takes a browser's initial focus, which could otherwise land on a destructive button. */}
      <FadeIn tabIndex={-1} style={[styles.backdrop, { paddingTop: insets.top + SPACE.xl }]}>
        <KeyboardAvoidingView behavior="padding" style={[styles.content, styles[position]]}>
          {closesOnBackdropPress && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={onClose}
              style={StyleSheet.absoluteFill}
            />
          )}
          <SetCoveredContext value={setIsCovered}>{children}</SetCoveredContext>
        </KeyboardAvoidingView>
      </FadeIn>
    </Modal>
  );
}

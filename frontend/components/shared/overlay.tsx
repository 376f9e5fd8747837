import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Platform, TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/constants/theme';
import { ScreenFocusContext } from '@/contexts/screen-focus';
import { Backdrop } from './backdrop';
import { FadeIn } from './fade-in';
import { KeyboardAvoidingView } from './keyboard-avoidance';
import { ModalLayer } from './modal-layer';
import { useStyles } from './styles/overlay.styles';

interface OverlayProps extends PropsWithChildren {
  label: string;
  /** At the bottom, a press on the backdrop also closes it. */
  position: 'center' | 'bottom';
  /** Android's back button, VoiceOver's escape gesture, or the Escape key. */
  onClose: () => void;
}

const SetCoveredContext = createContext<((isCovered: boolean) => void) | null>(null);

/** Closes the keyboard of the input that the overlay covers. */
function useCoveredInputBlur(): void {
  const [coveredInput] = useState(() =>
    Platform.OS === 'web' ? null : TextInput.State.currentlyFocusedInput(),
  );
  useEffect(() => coveredInput?.blur(), [coveredInput]);
}

export function Overlay({ label, position, onClose, children }: OverlayProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isCovered, setIsCovered] = useState(false);
  const setIsParentCovered = use(SetCoveredContext);
  const isScreenFocused = use(ScreenFocusContext);

  useEffect(() => {
    setIsParentCovered?.(true);
    return () => setIsParentCovered?.(false);
  }, [setIsParentCovered]);

  useCoveredInputBlur();

  // A modal would cover the screen that a tapped notification or a link has opened.
  if (!isScreenFocused) return null;
  return (
    <ModalLayer label={label} isCovered={isCovered} onClose={onClose}>
      <FadeIn
        onAccessibilityEscape={onClose}
        style={[styles.backdrop, { paddingTop: insets.top + SPACE.xl }]}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.content, styles[position]]}
        >
          {position === 'bottom' && <Backdrop onPress={onClose} />}
          <SetCoveredContext value={setIsCovered}>{children}</SetCoveredContext>
        </KeyboardAvoidingView>
      </FadeIn>
    </ModalLayer>
  );
}

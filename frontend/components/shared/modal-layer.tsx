import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

let openLayerCount = 0;

interface ModalLayerProps extends PropsWithChildren {
  label: string;
  isCovered: boolean;
  onClose: () => void;
}

function trackOpenLayer(): () => void {
  openLayerCount += 1;
  return () => {
    openLayerCount -= 1;
  };
}

/** Draws `children` over the whole window, and over any layer that is already open. */
export function ModalLayer({ label, isCovered, onClose, children }: ModalLayerProps): ReactNode {
  const [isStacked] = useState(() => openLayerCount > 0);
  useEffect(() => trackOpenLayer(), []);

  // UIKit refuses a second Modal beside the first, and can leave the outer of two nested ones on
  // screen when both close at once. Either freezes the app.
  if (Platform.OS === 'ios' && isStacked) return <FullWindowOverlay>{children}</FullWindowOverlay>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={isCovered}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

import { useEffect, useState, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { ModalLayerProps } from './modal-layer-props';

let openLayerCount = 0;

function trackOpenLayer(): () => void {
  openLayerCount += 1;
  return () => {
    openLayerCount -= 1;
  };
}

/** Draws `children` over the whole window, and over any layer that is already open. */
export function ModalLayer({ onClose, children }: ModalLayerProps): ReactNode {
  const [isStacked] = useState(() => openLayerCount > 0);
  useEffect(() => trackOpenLayer(), []);

  // UIKit refuses a second Modal beside the first, and can leave the outer of two nested ones on
  // screen when both close at once. Either freezes the app.
  if (Platform.OS === 'ios' && isStacked) return <FullWindowOverlay>{children}</FullWindowOverlay>;

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

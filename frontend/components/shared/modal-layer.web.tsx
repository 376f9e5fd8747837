import { useEffect, useState, type ReactNode } from 'react';
import { Modal } from 'react-native';
import type { ModalLayerProps } from './modal-layer-props';

export function ModalLayer({ label, isCovered, onClose, children }: ModalLayerProps): ReactNode {
  // Modal restores the focus too, but looks for the opener only after `autoFocus` has moved it.
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus(), [opener]);

  return (
    <Modal transparent aria-label={label} aria-hidden={isCovered} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

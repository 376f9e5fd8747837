import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import type { ModalLayerProps } from './modal-layer-props';

export function ModalLayer({ label, isCovered, onClose, children }: ModalLayerProps): ReactNode {
  return (
    <Modal transparent aria-label={label} aria-hidden={isCovered} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

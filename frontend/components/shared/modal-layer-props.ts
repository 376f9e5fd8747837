import type { PropsWithChildren } from 'react';

export interface ModalLayerProps extends PropsWithChildren {
  /** For a browser's screen reader, like `isCovered`. Phones ignore both on a Modal. */
  label: string;
  isCovered: boolean;
  onClose: () => void;
}

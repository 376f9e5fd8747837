import type { RefObject } from 'react';

/** Does nothing if the focus is already on the screen of `target`, or in a dialog. */
export function moveFocus({ current: target }: RefObject<HTMLElement | null>): void {
  const { activeElement } = document;
  if (target?.closest('main')?.contains(activeElement) || activeElement?.closest('[aria-modal]'))
    return;
  target?.focus({ preventScroll: true });
}

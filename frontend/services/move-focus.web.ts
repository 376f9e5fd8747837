/** Does nothing if the focus is already on the screen of `target`, or in a dialog. */
export function moveFocus(target: HTMLElement): void {
  const { activeElement } = document;
  if (target.closest('main')?.contains(activeElement) || activeElement?.closest('[aria-modal]'))
    return;
  target.focus({ preventScroll: true });
}

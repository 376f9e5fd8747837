/** Does nothing if the focus is already on the screen of `title`, or in a dialog. */
export function focusTitle(title: HTMLElement): void {
  const { activeElement } = document;
  if (title.closest('main')?.contains(activeElement) || activeElement?.closest('[aria-modal]'))
    return;
  title.focus({ preventScroll: true });
}

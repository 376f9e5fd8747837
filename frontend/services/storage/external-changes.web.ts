/** Calls `listener` for each item that another browser tab writes. `value` is null for a removal. */
export function subscribeToExternalChanges(
  listener: (key: string, value: string | null) => void,
): void {
  window.addEventListener('storage', ({ key, newValue }) => {
    if (key) listener(key, newValue);
  });
}

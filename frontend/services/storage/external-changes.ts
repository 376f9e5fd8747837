/** Only this process writes to a phone app's storage, so `listener` is never called. */
export const subscribeToExternalChanges: (
  listener: (key: string, value: string | null) => void,
) => void = () => undefined;

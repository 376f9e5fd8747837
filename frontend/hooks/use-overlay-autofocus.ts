import { useEffect, type RefObject } from 'react';
import { Platform, type TextInput } from 'react-native';

const WINDOW_FOCUS_DELAY_MS = 300;

/**
 * Returns `autoFocus` for an input in an overlay. Android ignores a request for the keyboard until
 * the overlay's window has focus, and reports no event for that, so there the input is focused later.
 */
export function useOverlayAutofocus(inputRef: RefObject<TextInput | null>): boolean {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const timer = setTimeout(() => inputRef.current?.focus(), WINDOW_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [inputRef]);

  return Platform.OS !== 'android';
}

import { create } from 'zustand';

export const useToastStore = create<{ toast: { message: string } | null }>(() => ({ toast: null }));

/** Confirms a finished action. Errors belong beside their cause, in an `ErrorBanner`. */
export function showToast(message: string): void {
  useToastStore.setState({ toast: { message } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

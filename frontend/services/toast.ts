import { create } from 'zustand';

interface Toast {
  message: string;
  kind: 'success' | 'info';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Reports an action's outcome. Errors belong beside their cause, in an `ErrorBanner`. */
export function showToast(message: string, kind: Toast['kind'] = 'success'): void {
  useToastStore.setState({ toast: { message, kind } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

import { createStore } from 'zustand';

/** A new object for each toast, so that repeating a message restarts its timeout. */
export const toastStore = createStore<{ toast: { message: string } | null }>(() => ({
  toast: null,
}));

export function showToast(message: string): void {
  toastStore.setState({ toast: { message } });
}

export function hideToast(): void {
  toastStore.setState({ toast: null });
}

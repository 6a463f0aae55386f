import { createStore } from 'zustand';

export interface ToastRequest {
  message: string;
  /** A toast replaces the one with the same id. By default, the one with the same words. */
  id?: string;
  action?: { label: string; onPress(): void };
}

/** Toasts wait here for their host, whose code loads after the first screen. */
export const waitingToasts = createStore<ToastRequest[]>(() => []);

export function showToast(message: string, options?: Omit<ToastRequest, 'message'>): void {
  waitingToasts.setState((waiting) => [...waiting, { message, ...options }], true);
}

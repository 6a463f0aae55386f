import { toast } from '@tamagui/toast';

const WITH_ACTION_MS = 8000;

export interface ToastOptions {
  /** A toast replaces the one with the same id. By default, the one with the same words. */
  id?: string;
  action?: { label: string; onPress(): void };
}

export function showToast(message: string, { id = message, action }: ToastOptions = {}): void {
  toast(message, {
    id,
    duration: action && WITH_ACTION_MS,
    action: action && { label: action.label, onClick: action.onPress },
  });
}

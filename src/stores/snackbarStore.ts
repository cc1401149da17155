import { AccessibilityInfo } from 'react-native';
import { createResettableStore } from './resettableStore';

export const SNACKBAR_TIMEOUT_MS = 5000;

export interface SnackbarMessage {
  text: string;
  tone: 'success' | 'error';
  onUndo?: () => void;
}

export const useSnackbarStore = createResettableStore<{ message: SnackbarMessage | null }>({
  message: null,
});

let hideTimer: ReturnType<typeof setTimeout> | undefined;

export function hideSnackbar(): void {
  clearTimeout(hideTimer);
  useSnackbarStore.setState({ message: null });
}

/** Replaces the current message, with its Undo, and restarts the timeout. */
function showSnackbar(message: SnackbarMessage): void {
  clearTimeout(hideTimer);
  hideTimer = setTimeout(hideSnackbar, SNACKBAR_TIMEOUT_MS);
  useSnackbarStore.setState({ message });
  AccessibilityInfo.announceForAccessibility(message.text);
}

export function showSuccess(text: string, onUndo?: () => void): void {
  showSnackbar({ text, tone: 'success', onUndo });
}

export function showError(text: string): void {
  showSnackbar({ text, tone: 'error' });
}

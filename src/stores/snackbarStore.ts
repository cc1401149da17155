import { AccessibilityInfo, Keyboard } from 'react-native';
import { createResettableStore } from './resettableStore';

const SNACKBAR_TIMEOUT_MS = 5000;
const MAX_RECORD_NAME_LENGTH = 32;

interface SnackbarMessage {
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
  // An open keyboard would cover the message and its Undo.
  Keyboard.dismiss();
  AccessibilityInfo.announceForAccessibility(message.text);
}

export function showSuccess(text: string, onUndo?: () => void): void {
  showSnackbar({ text, tone: 'success', onUndo });
}

/** Shows text such as "L-01 White bought". A long name is cut, so that `outcome` stays visible. */
export function showRecordSuccess(recordName: string, outcome: string, onUndo?: () => void): void {
  const prefix = Array.from(recordName).slice(0, MAX_RECORD_NAME_LENGTH).join('');
  const shortName = prefix === recordName ? recordName : `${prefix.trimEnd()}…`;
  showSuccess(`${shortName} ${outcome}`, onUndo);
}

export function showError(text: string): void {
  showSnackbar({ text, tone: 'error' });
}

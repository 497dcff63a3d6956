import { toast } from '@backpackapp-io/react-native-toast';

const DEFAULT_DURATION_MS = 4000;

interface ToastOptions {
  durationMs?: number;
  onUndo?: () => void;
}

/** Replaces the visible toast. */
export function showToast(
  message: string,
  { durationMs = DEFAULT_DURATION_MS, onUndo }: ToastOptions = {},
): void {
  toast.remove();
  toast(message, { duration: durationMs, accessabilityMessage: message, onPress: onUndo });
}

import Toast, { type ToastShowParams } from 'react-native-toast-message';

import { getErrorMessage } from '../../i18n/getErrorMessage';
import { i18n } from '../../i18n/i18n';
import { playHaptic } from '../ui/haptics';

const ERROR_VISIBILITY_MS = 8_000;

let lastToast: ToastShowParams | undefined;

function showToast(toast: ToastShowParams) {
  lastToast = toast;
  Toast.show(toast);
}

export function repeatLastToast(): void {
  if (lastToast) Toast.show(lastToast);
}

/** Shows `error`, which is either translated text or the error of a failed request. */
export function showErrorToast(error: unknown, { onRetry }: { onRetry?: () => void } = {}): void {
  playHaptic('error');
  showToast({
    type: 'error',
    text1: typeof error === 'string' ? error : getErrorMessage(error),
    visibilityTime: ERROR_VISIBILITY_MS,
    props: { action: onRetry && { label: i18n.t('retry'), onPress: onRetry } },
  });
}

export function showSuccessToast(text: string): void {
  playHaptic('success');
  showToast({ type: 'success', text1: text });
}

import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

/**
 * Displays a toast in place of the current one, and announces it to screen readers.
 * @param {object} toast - The props of `ToastCard`.
 */
export const showToast = (toast) => {
  const isBrief = toast.variant === 'success' && !toast.message && !toast.action;
  Toast.show({ props: toast, visibilityTime: isBrief ? SHORT_DURATION_MS : LONG_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(
    [toast.title, toast.message].filter(Boolean).join('. '),
  );
};

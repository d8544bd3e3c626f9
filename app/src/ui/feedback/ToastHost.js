import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { sizes, spacing } from '../theme.js';
import { resumeToast } from './toast.js';
import { toastLooks } from './toastLooks.js';

/** A Modal covers everything outside it, so each has a host. The newest host shows the toasts. */
export default function ToastHost() {
  const { top } = useSafeAreaInsets();
  useEffect(() => resumeToast, []);
  return <Toast config={toastLooks} topOffset={top + sizes.header + spacing.sm} />;
}

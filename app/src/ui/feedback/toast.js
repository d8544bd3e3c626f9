import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { coverLastTap } from '../overlays/lastTap.js';

const BRIEF_MS = 3000;
const LONG_MS = 7000;

let showing = null;

export function showToast({ type = 'success', title, text, action, onPress }) {
  const toast = {
    type,
    text1: title,
    text2: text,
    props: { action, onPress },
    visibilityTime: type === 'error' || action || onPress ? LONG_MS : BRIEF_MS,
    onHide() {
      if (showing?.toast === toast) showing = null;
    },
  };
  showing = { toast, until: Date.now() + toast.visibilityTime };
  Toast.show(toast);
  if (action) coverLastTap();
  AccessibilityInfo.announceForAccessibility([title, text].filter(Boolean).join('. '));
}

export function clearToasts() {
  showing = null;
  Toast.hide();
}

/** Hands the toast of a host that has gone, as a sheet's does when it closes, to the one below. */
export function resumeToast() {
  const timeLeft = showing ? showing.until - Date.now() : 0;
  if (timeLeft > 0) Toast.show({ ...showing.toast, visibilityTime: timeLeft });
}

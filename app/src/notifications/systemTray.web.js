import { dateOf } from '../../../core/dates.js';
import { pushWords } from '../../../core/nudges/nudgeWords.js';

const raised = new Map();
const tapListeners = new Set();

/** Also 'unavailable': on plain http, and in a phone's Safari. */
export async function readPermission() {
  if (!window.isSecureContext || !window.Notification) return 'unavailable';
  return Notification.permission === 'default' ? 'askable' : Notification.permission;
}

export const askPermission = () => Notification.requestPermission();

// A page cannot open the browser's settings.
export const openSettings = null;

export async function raise(push, { title, text } = pushWords(push, dateOf(Date.now()))) {
  if ((await readPermission()) !== 'granted') return false;
  let notification;
  try {
    notification = new Notification(title, { body: text, tag: push.id });
  } catch {
    // Chrome on Android lets only a service worker notify.
    return false;
  }
  raised.set(notification, push);
  notification.onclose = () => raised.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    tapListeners.forEach((listener) => listener(push));
  };
  return true;
}

export async function withdraw(isOver) {
  for (const [notification, push] of raised) if (isOver(push)) notification.close();
}

export function onTap(listener) {
  tapListeners.add(listener);
  return () => void tapListeners.delete(listener);
}

import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { coverLastTap } from '../overlays/lastTap.js';

const BRIEF_MS = 3000;
const LONG_MS = 7000;
// A timer may fire a little before the clock says so.
const SLACK_MS = 100;

let showing = [];
let serial = 0;

const isRunning = ({ until }) => until - Date.now() > SLACK_MS;

// The library hides its toast when the first card's time is up, or when it is swiped away.
function handleHide() {
  const running = showing.filter(isRunning);
  showing = running.length < showing.length ? running : [];
  resumeToast();
}

function dismiss(id) {
  showing = showing.filter((card) => card.id !== id);
  if (showing.length > 0) resumeToast();
  else Toast.hide();
}

/** An action, such as Undo, is pushed out only by another, and never pushes out a notification. */
const showsBeside = (card, other) => (card.action ? other.onPress : other.action);

/** Returns a function that takes the toast back. */
export function showToast({ type = 'success', title, text, action, onPress }) {
  const id = (serial += 1);
  const until = Date.now() + (type === 'error' || action || onPress ? LONG_MS : BRIEF_MS);
  const card = { id, type, title, text, action, onPress, until, onDismiss: () => dismiss(id) };
  showing = [...showing.filter((other) => showsBeside(card, other)), card];
  resumeToast();
  if (action) coverLastTap();
  AccessibilityInfo.announceForAccessibility([title, text].filter(Boolean).join('. '));
  return card.onDismiss;
}

export function clearToasts() {
  showing = [];
  Toast.hide();
}

/** Also hands the toasts of a host that has gone, as a sheet's does when it closes, to the one below. */
export function resumeToast() {
  showing = showing.filter(isRunning);
  if (showing.length === 0) return;
  const visibilityTime = Math.min(...showing.map(({ until }) => until)) - Date.now();
  Toast.show({ type: 'cards', props: { cards: showing }, visibilityTime, onHide: handleHide });
}

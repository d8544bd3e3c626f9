// When a tap changes what lies under the finger, its spot is covered for a moment, so that the
// second tap of a double tap lands on nothing. Taps anywhere else go through at once.
import { useLayoutEffect, useRef, useSyncExternalStore } from 'react';

// How long after a tap a change still counts as its doing, on a slow phone too.
const CAUSED_WITHIN_MS = 1000;
const COVERED_MS = 400;

const listeners = new Set();
let lastTap = null;
let covered = null;
let timer;

function setCovered(tap) {
  covered = tap;
  listeners.forEach((listener) => listener());
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function noteTap({ pageX, pageY }) {
  lastTap = { x: pageX, y: pageY, at: Date.now() };
}

export function coverLastTap() {
  if (!lastTap || Date.now() - lastTap.at > CAUSED_WITHIN_MS) return;
  clearTimeout(timer);
  timer = setTimeout(() => setCovered(null), COVERED_MS);
  setCovered(lastTap);
}

/** The { x, y } that is covered now, or null. */
export const useCoveredTap = () => useSyncExternalStore(subscribe, () => covered);

/** Returns an onPressIn for a control. If that press makes the control go, its spot is covered. */
export function useCoverWhenGone() {
  const pressedBy = useRef(undefined);
  useLayoutEffect(
    () => () => {
      if (pressedBy.current === lastTap) coverLastTap();
    },
    [],
  );
  return () => {
    pressedBy.current = lastTap;
  };
}

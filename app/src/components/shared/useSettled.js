import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsVisible, selectToday } from '../../store/deviceSlice.js';

/**
 * Like useState(settle), but settled afresh on coming back to the screen or the app, at midnight and
 * when `subject` changes. It holds a list's order, so that nothing jumps from under the finger.
 */
export function useSettled(settle, subject) {
  const isFocused = useIsFocused();
  const isVisible = useSelector(selectIsVisible);
  const today = useSelector(selectToday);
  const visit = isFocused && isVisible ? `${today} ${subject}` : null;
  const [held, setHeld] = useState(() => ({ visit, value: settle() }));
  const current = held.visit === visit ? held : { visit, value: visit ? settle() : held.value };
  if (current !== held) setHeld(current);
  return [current.value, (value) => setHeld({ visit, value })];
}

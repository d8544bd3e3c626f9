// The forms that hold unsaved input, for whatever would take the user away from outside them.
import { useEffect, useEffectEvent } from 'react';

const questions = new Set();

/** While `dirty`, `ask(onDiscarded)` may be called to put the form's own question to the user. */
export function useUnsavedInput(dirty, ask) {
  const handleAsk = useEffectEvent(ask);
  useEffect(() => {
    if (!dirty) return;
    const question = (onDiscarded) => handleAsk(onDiscarded);
    questions.add(question);
    return () => questions.delete(question);
  }, [dirty]);
}

/** Each such form asks, the newest first. `leave` runs only if all of them are discarded. */
export function askBeforeLeaving(leave) {
  [...questions].reduce((next, ask) => () => ask(next), leave)();
}

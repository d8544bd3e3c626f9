export function onAbort(signal, cleanUp) {
  if (signal.aborted) cleanUp();
  else signal.addEventListener('abort', cleanUp);
}

/** Calls onChange(value) now and whenever the selected value changes, until the signal aborts. */
export function watch(store, select, signal, onChange) {
  let current = select(store.getState());
  const check = () => {
    const value = select(store.getState());
    if (signal.aborted || value === current) return;
    current = value;
    onChange(value);
  };
  onAbort(signal, store.subscribe(check));
  onChange(current);
}

/** Runs task(value, signal) while the selected value is truthy; a new value starts it afresh. */
export function runWhile(store, select, signal, task) {
  let running;
  onAbort(signal, () => running?.abort());
  watch(store, select, signal, (value) => {
    running?.abort();
    running = new AbortController();
    if (value) task(value, running.signal);
  });
}

/** Resolves with the selected value once it is truthy, or with nothing when the signal aborts. */
export function until(store, select, signal) {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(check);
    function check() {
      const value = select(store.getState());
      if (!value && !signal.aborted) return;
      unsubscribe();
      signal.removeEventListener('abort', check);
      resolve(value);
    }
    signal.addEventListener('abort', check);
    check();
  });
}

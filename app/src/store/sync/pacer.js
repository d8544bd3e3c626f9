const MAX_DOUBLINGS = 5;

/** Waits between retries, longer each time and with jitter. `wake` ends every wait at once. */
export function createPacer(firstDelayMs = 600) {
  const waits = new Set();

  function pause(attempt, signal) {
    const longest = firstDelayMs * 2 ** Math.min(attempt, MAX_DOUBLINGS);
    return new Promise((resolve) => {
      const timer = setTimeout(end, (longest * (1 + Math.random())) / 2);
      function end() {
        clearTimeout(timer);
        waits.delete(end);
        signal.removeEventListener('abort', end);
        resolve();
      }
      waits.add(end);
      signal.addEventListener('abort', end);
      if (signal.aborted) end();
    });
  }

  return { pause, wake: () => [...waits].forEach((end) => end()) };
}

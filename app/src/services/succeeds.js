/** Resolves with whether the promise was fulfilled. */
export const succeeds = (promise) =>
  promise.then(
    () => true,
    () => false,
  );

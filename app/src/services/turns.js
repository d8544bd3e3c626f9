/** Returns inTurn(task): tasks run one at a time, in the order asked, whether or not one fails. */
export function createTurns() {
  let last = Promise.resolve();
  return function inTurn(task) {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}

/** Remembers a result for as long as its immutable argument lives. */
export function memoizeByObject(compute) {
  const results = new WeakMap();
  return (object) => {
    if (!results.has(object)) results.set(object, compute(object));
    return results.get(object);
  };
}

/** Remembers a result for as long as its immutable argument lives. */
export function memoizeByObject(compute) {
  const results = new WeakMap();
  return (object) => {
    if (!results.has(object)) results.set(object, compute(object));
    return results.get(object);
  };
}

/** recall(object, name, inputs, compute) keeps one result for each name, until an input changes. */
export function memoizeLatest() {
  const resultsOf = memoizeByObject(() => new Map());
  return (object, name, inputs, compute) => {
    const results = resultsOf(object);
    const known = results.get(name)?.inputs;
    const isSame = known?.length === inputs.length && known.every((was, at) => was === inputs[at]);
    if (!isSame) results.set(name, { inputs, result: compute() });
    return results.get(name).result;
  };
}

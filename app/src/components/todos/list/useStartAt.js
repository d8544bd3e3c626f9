import { useEffect, useEffectEvent, useRef } from 'react';

const RETRY_MS = 50;
const MOST_TRIES = 20;

/** Scrolls a new list to the cell of `key`, once that is laid out. Returns its onScrollToIndexFailed. */
export function useStartAt(listRef, cells, key) {
  const hasFailed = useRef(false);
  const scroll = useEffectEvent(() => {
    const index = cells.indexOf(key);
    hasFailed.current = false;
    if (index >= 0) listRef.current?.scrollToIndex({ index, animated: false });
    return !hasFailed.current;
  });

  useEffect(() => {
    if (!key) return;
    let tries = 0;
    const timer = setInterval(() => {
      if (scroll() || (tries += 1) === MOST_TRIES) clearInterval(timer);
    }, RETRY_MS);
    return () => clearInterval(timer);
  }, [key]);

  return ({ index, averageItemLength }) => {
    hasFailed.current = true;
    listRef.current.scrollToOffset({ offset: index * averageItemLength, animated: false });
  };
}

import { useCallback, useMemo, useRef, useState } from 'react';

const FIRST_ROW = 60;

const isOlderThan = (entry) => (other) => other.createdAt < entry.createdAt;

/**
 * While the top of the feed is scrolled out of view, its rows stay as they were, and new entries are
 * only counted. The list must call `onScroll`, and its header `onHeaderLayout`.
 */
export function useHeldFeed(items, listRef) {
  const feedTop = useRef(Infinity);
  const [held, setHeld] = useState(null);
  const rows = useMemo(
    () => (held ? [...held, ...(items ?? []).filter(isOlderThan(held.at(-1)))] : items),
    [held, items],
  );

  const onHeaderLayout = useCallback(({ nativeEvent }) => {
    feedTop.current = nativeEvent.layout.height + FIRST_ROW;
  }, []);

  function onScroll({ nativeEvent }) {
    const isReading = nativeEvent.contentOffset.y > feedTop.current && items?.length > 0;
    if (isReading !== Boolean(held)) setHeld(isReading ? items : null);
  }

  return {
    rows,
    newCount: held
      ? (items ?? []).filter(({ createdAt }) => createdAt > held[0].createdAt).length
      : 0,
    onScroll,
    onHeaderLayout,
    showNew: () => listRef.current.scrollToOffset({ offset: feedTop.current - 2 * FIRST_ROW }),
  };
}

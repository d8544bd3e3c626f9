import { useCallback, useMemo, useRef, useState } from 'react';

const FIRST_ROW = 60;
export const FIRST_ROWS = 6;

const isOlderThan = (entry) => (other) => other.createdAt < entry.createdAt;

/**
 * While the top of the feed is scrolled out of view, its rows stay as they were, and new entries are
 * only counted. Until it is scrolled to, it `isCut` to its first rows, since each new entry moves
 * all that are drawn. The list must call `onScroll` and `showAll`, and its header `onHeaderLayout`.
 */
export function useHeldFeed(items, listRef) {
  const feedTop = useRef(Infinity);
  const [held, setHeld] = useState(null);
  const [showsAll, setShowsAll] = useState(false);
  const isCut = !held && !showsAll && items?.length > FIRST_ROWS;
  const rows = useMemo(() => {
    if (held) return [...held, ...(items ?? []).filter(isOlderThan(held.at(-1)))];
    return isCut ? items.slice(0, FIRST_ROWS) : items;
  }, [held, isCut, items]);

  const onHeaderLayout = useCallback(({ nativeEvent }) => {
    feedTop.current = nativeEvent.layout.height + FIRST_ROW;
  }, []);

  function onScroll({ nativeEvent: { contentOffset } }) {
    if (showsAll && contentOffset.y <= 0) setShowsAll(false);
    const isReading = contentOffset.y > feedTop.current && items?.length > 0;
    if (isReading !== Boolean(held)) setHeld(isReading ? items : null);
  }

  return {
    rows,
    isCut,
    showAll: () => setShowsAll(true),
    newCount: held
      ? (items ?? []).filter(({ createdAt }) => createdAt > held[0].createdAt).length
      : 0,
    onScroll,
    onHeaderLayout,
    showNew: () => listRef.current.scrollToOffset({ offset: feedTop.current - 2 * FIRST_ROW }),
  };
}

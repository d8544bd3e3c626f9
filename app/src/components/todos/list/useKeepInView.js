import { useCallback, useRef } from 'react';
import { spacing } from '../../../ui/theme.js';

/** Scrolls a list so that new rows and the keyboard never push the row being typed in out of sight. */
export function useKeepInView(listRef) {
  const typingRow = useRef(null);
  const offset = useRef(0);

  const reveal = useCallback(() => {
    if (!typingRow.current) return;
    const scroller = listRef.current?.getNativeScrollRef();
    scroller?.measureInWindow((x, y, width, height) => {
      // Measured within the content, because `offset` lags behind a scroll just made.
      typingRow.current?.measureLayout(scroller.getInnerViewRef(), (_, rowTop, __, rowHeight) => {
        const needed = rowTop + rowHeight + spacing.md - height;
        if (needed > offset.current) {
          listRef.current?.scrollToOffset({ offset: needed, animated: false });
        }
      });
    });
  }, [listRef]);

  const onTyping = useCallback((row) => {
    typingRow.current = row;
  }, []);

  const onScroll = useCallback(({ nativeEvent }) => {
    offset.current = nativeEvent.contentOffset.y;
  }, []);

  return { onTyping, onScroll, reveal };
}

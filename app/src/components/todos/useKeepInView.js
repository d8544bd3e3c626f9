import { useCallback, useRef } from 'react';
import { spacing } from '../../ui/theme.js';

/** Scrolls a list so that new rows and the keyboard never push the row being typed in out of sight. */
export function useKeepInView(listRef) {
  const typingRow = useRef(null);
  const offset = useRef(0);

  const reveal = useCallback(() => {
    typingRow.current?.measureInWindow((x, rowTop, width, rowHeight) => {
      listRef.current?.getNativeScrollRef().measureInWindow((_, top, __, height) => {
        const hidden = rowTop + rowHeight + spacing.md - (top + height);
        if (hidden > 0) {
          listRef.current?.scrollToOffset({ offset: offset.current + hidden, animated: false });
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

import { useState } from 'react';
import Button from '../Button.js';

const NEXT_PAGE = 50;

/** The `first` few items, drawn by `children(item, index)`, and a button for more. */
export default function ShortList({ items, first, children }) {
  const [more, setMore] = useState(0);
  const shown = first + more;
  const hidden = items.length - shown;
  return (
    <>
      {items.slice(0, shown).map(children)}
      {hidden > 0 && (
        <Button
          small
          variant="plain"
          title={`Show ${Math.min(hidden, NEXT_PAGE)} more`}
          onPress={() => setMore(more + NEXT_PAGE)}
        />
      )}
    </>
  );
}

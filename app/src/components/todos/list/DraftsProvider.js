import { createContext, useContext, useState } from 'react';
import { useSelector } from 'react-redux';
import { byId } from '../../../../../core/roomState.js';
import { selectCategories } from '../../../store/roomSelectors.js';

const DraftsContext = createContext(null);

/** Holds what is typed in the add fields, which unmount when scrolled away or filtered out. */
export default function DraftsProvider({ children }) {
  return <DraftsContext value={useState([])}>{children}</DraftsContext>;
}

/** [text, setText] for one category. Uncategorised inherits the text of a deleted one. */
export function useDraft(categoryId) {
  const [drafts, setDrafts] = useContext(DraftsContext);
  const categories = byId(useSelector(selectCategories));
  const isHere = (draft) =>
    categories.has(draft.categoryId)
      ? draft.categoryId === categoryId
      : categories.get(categoryId)?.isDefault;

  const text = drafts
    .filter(isHere)
    .map((draft) => draft.text)
    .join('\n');
  const setText = (next) =>
    setDrafts((all) => [
      ...all.filter((draft) => !isHere(draft)),
      ...(next ? [{ categoryId, text: next }] : []),
    ]);
  return [text, setText];
}

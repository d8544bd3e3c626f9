import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'react-redux';
import { mergeText } from '../../../../../core/mergeText.js';
import { byId } from '../../../../../core/roomState.js';
import { todoSchema } from '../../../../../core/schemas/todo.js';
import { selectRoomState } from '../../../store/roomSelectors.js';
import { useSave } from '../../shared/useSave.js';

function errorIn(field, text) {
  try {
    todoSchema.validateSyncAt(field, { [field]: text });
    return null;
  } catch (error) {
    return error.message;
  }
}

/**
 * Editing a to-do's title or memo in place. The field follows the stored text until something is
 * typed. If a teammate then changes it, `theirs` holds their text and nothing is saved unasked.
 */
export function useTextEdit(todo, field, { isDeleted }) {
  const save = useSave();
  const store = useStore();
  const [draft, setDraft] = useState(null);
  const stored = todo[field];
  const text = draft?.text ?? stored;
  const cleaned = todoSchema.fields[field].cast(text, { assert: false });
  const isUnsaved = draft !== null && cleaned !== draft.base && cleaned !== stored;
  const error = isUnsaved ? errorIn(field, text) : null;
  const theirs = isUnsaved && stored !== draft.base ? stored : null;
  const isStuck = isUnsaved && (isDeleted || error !== null || theirs !== null);
  const discard = () => setDraft(null);
  // The return key and the blur that follows it both save before the next render.
  const storedNow = () =>
    byId(selectRoomState(store.getState(), todo.roomId).todos).get(todo.id)?.[field];

  /** Replaces the stored text, whoever wrote it. Text that cannot be saved stays in the field. */
  function overwrite(next) {
    const body = { [field]: next, ...(field === 'memo' && { baseMemo: stored }) };
    const isSaved =
      !isDeleted &&
      !errorIn(field, next) &&
      Boolean(save('todo.update', { roomId: todo.roomId, id: todo.id, body }));
    setDraft(isSaved ? null : { text: next, base: stored });
    return isSaved;
  }

  /** True when nothing typed is left unsaved. */
  function commit() {
    if (isUnsaved && storedNow() !== cleaned) return theirs === null && overwrite(text);
    discard();
    return true;
  }

  // Going back, or a notification that opens another to-do, need not blur the field.
  const handleUnmount = useEffectEvent(() => {
    if (isUnsaved && !isStuck && storedNow() === draft.base) commit();
  });
  useEffect(() => () => handleUnmount(), []);

  const change = (next) => setDraft({ text: next, base: isUnsaved ? draft.base : stored });
  const keepBoth = () => overwrite(mergeText({ base: draft.base, theirs, mine: text }));
  return { text, error, theirs, isUnsaved, isStuck, change, commit, overwrite, keepBoth, discard };
}

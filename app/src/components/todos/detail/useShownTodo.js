import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectCopies, selectTodoAsMine } from '../../../store/todoSelectors.js';

/**
 * { todo, isDeleted } for a to-do's page. It stays with the to-do as that becomes everyone's or one
 * person's, and keeps its last version once it has been deleted.
 */
export function useShownTodo(todoId) {
  const [last, setLast] = useState({ ids: [todoId] });
  const stored = useSelector((state) =>
    last.ids.map((id) => selectTodoAsMine(state, id)).find(Boolean),
  );
  const copies = useSelector((state) => selectCopies(state, stored?.groupId));
  if (stored && (stored !== last.todo || copies !== last.copies)) {
    setLast({ todo: stored, copies, ids: [stored.id, ...copies.map(({ id }) => id)] });
  }
  return { todo: stored ?? last.todo, isDeleted: !stored };
}

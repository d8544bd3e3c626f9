import { useSelector } from 'react-redux';
import { isDone } from '../../../../core/progress/todoFacts.js';
import { selectRecord } from '../../store/roomSelectors.js';
import { selectCopies } from '../../store/todoSelectors.js';
import { useSave } from '../shared/useSave.js';
import { assigneeOf } from '../shared/assignees.js';
import AssigneeSheet from './AssigneeSheet.js';

/** Assigns a to-do. `onUngrouped` hears which copy of an Everyone to-do lives on as the to-do. */
export default function TodoAssigneeSheet({ todoId, onUngrouped, onClose }) {
  const save = useSave();
  const todo = useSelector((state) => selectRecord(state, 'todos', todoId));
  const copies = useSelector((state) => selectCopies(state, todo?.groupId));
  if (!todo) return null;

  function ungroup(assigneeId) {
    // Their own copy keeps their tick, and an open one takes nobody else's.
    const { id } =
      copies.find((copy) => copy.assigneeId === assigneeId) ??
      [todo, ...copies].find((copy) => !isDone(copy)) ??
      todo;
    if (save('todo.update', { id, body: { assigneeId, ungroup: true } })) onUngrouped?.(id);
  }

  function handleSelect(assigneeId) {
    if (assigneeId === assigneeOf(todo)) return;
    if (todo.groupId) ungroup(assigneeId);
    else save('todo.update', { id: todoId, body: { assigneeId } });
  }

  return (
    <AssigneeSheet
      subtitle={todo.title}
      value={assigneeOf(todo)}
      allowEveryone={Boolean(todo.groupId) || !isDone(todo)}
      onSelect={handleSelect}
      onClose={onClose}
    />
  );
}

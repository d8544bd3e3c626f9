import { useSelector, useStore } from 'react-redux';
import { assigneeOf } from '../../../../core/copies.js';
import { isDone } from '../../../../core/progress/todoFacts.js';
import { decideWrite } from '../../../../core/writes/catalog.js';
import { selectRoomState } from '../../store/roomSelectors.js';
import { selectTodoAsMine } from '../../store/todoSelectors.js';
import { useTodoActions } from '../shared/useTodoActions.js';
import AssigneeSheet from './AssigneeSheet.js';

/** Assigns a to-do. `onUngrouped` hears which copy of an Everyone to-do lives on as the to-do. */
export default function TodoAssigneeSheet({ todoId, onUngrouped, onClose }) {
  const store = useStore();
  const { handOver } = useTodoActions();
  const todo = useSelector((state) => selectTodoAsMine(state, todoId));
  if (!todo) return null;

  function handleSelect(assigneeId) {
    const before = selectRoomState(store.getState());
    const write = handOver(todo, assigneeId);
    if (!write || !todo.groupId) return;
    const { put } = decideWrite(before, write, { actor: write.actor, now: write.queuedAt });
    onUngrouped?.(put.todos[0].id);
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

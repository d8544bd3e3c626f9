import { useStore } from 'react-redux';
import { assigneeOf } from '../../../../core/copies.js';
import { shortDate } from '../../../../core/dates.js';
import { isDone } from '../../../../core/progress/todoFacts.js';
import { EVERYONE } from '../../../../core/schemas/todo.js';
import { selectToday } from '../../store/deviceSlice.js';
import { selectOverrunNote } from '../../store/progressSelectors.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { selectAssigneeName } from './assignees.js';
import { useSaveWithUndo } from './useSaveWithUndo.js';

function selectHandOverWords(state, assigneeId) {
  if (assigneeId === selectUserId(state)) return 'It is yours now';
  if (assigneeId === EVERYONE) return 'Everyone has a copy now';
  return `Moved to ${selectAssigneeName(state, assigneeId)}`;
}

/** What every screen can do to a to-do, each with Undo. Each returns its write, if it made one. */
export function useTodoActions() {
  const store = useStore();
  const saveWithUndo = useSaveWithUndo();
  const edit = ({ roomId, id }, body, words) =>
    saveWithUndo('todo.update', { roomId, id, body }, words);

  /** To a person's id, EVERYONE or null. */
  function handOver(todo, assigneeId) {
    if (assigneeId === assigneeOf(todo)) return null;
    const body = {
      assigneeId,
      ...(todo.groupId && { ungroup: true }),
      ...(!isDone(todo) && { ifHeldBy: assigneeOf(todo) }),
    };
    return edit(todo, body, { title: selectHandOverWords(store.getState(), assigneeId) });
  }

  function moveDate(todo, dueDate) {
    const state = store.getState();
    const text = selectOverrunNote(state, { ...todo, dueDate });
    const title = `${text ? 'Moved to' : 'Now due'} ${shortDate(dueDate, selectToday(state))}`;
    return edit(todo, { dueDate }, { title, text });
  }

  return { handOver, moveDate, take: (todo) => handOver(todo, selectUserId(store.getState())) };
}

import { countLabel } from '../../../../core/progress/standingWords.js';
import { creditedTo, isDone } from '../../../../core/progress/todoFacts.js';
import { EVERYONE } from '../../../../core/schemas/todo.js';
import { selectName } from '../../store/roomSelectors.js';
import { selectCopies, selectEveryoneIn } from '../../store/todoSelectors.js';
import { UNASSIGNED_NAME } from './unassigned.js';

export function selectAssigneeName(state, assigneeId) {
  if (assigneeId === EVERYONE) return 'Everyone';
  return assigneeId ? selectName(state, assigneeId) : UNASSIGNED_NAME;
}

/** Who ticked a to-do, when it was another's work, and whose work it is once they have left. */
export function selectTickNote(state, todo) {
  if (!isDone(todo)) return null;
  const [doerId, tickerId] = [creditedTo(todo), todo.doneBy];
  const notes = [
    doerId && doerId !== todo.assigneeId && `done by ${selectName(state, doerId)}`,
    tickerId && tickerId !== doerId && `ticked by ${selectName(state, tickerId)}`,
  ];
  return notes.filter(Boolean).join(', ') || null;
}

/** "3 of 5": how many have done their copy of an Everyone to-do. */
export function selectEveryoneCount(state, groupId) {
  const done = selectCopies(state, groupId).filter(isDone).length;
  return countLabel({ done, total: selectEveryoneIn(state, groupId).length });
}

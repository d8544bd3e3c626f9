import { countLabel } from '../../../../core/progress/standingWords.js';
import { isDone } from '../../../../core/progress/todoFacts.js';
import { EVERYONE } from '../../../../core/schemas/todo.js';
import { selectMembers, selectName } from '../../store/roomSelectors.js';
import { selectCopies } from '../../store/todoSelectors.js';
import { UNASSIGNED_NAME } from './unassigned.js';

/** Who a to-do is for, as the picker sees it: a person's id, EVERYONE or null. */
export const assigneeOf = (todo) => (todo.groupId ? EVERYONE : todo.assigneeId);

export function selectAssigneeName(state, assigneeId) {
  if (assigneeId === EVERYONE) return 'Everyone';
  return assigneeId ? selectName(state, assigneeId) : UNASSIGNED_NAME;
}

/** Who ticked a to-do, when that was not its assignee. */
export function selectTickNote(state, { doneBy, assigneeId }) {
  if (!doneBy || doneBy === assigneeId) return null;
  return `${assigneeId ? 'ticked by' : 'done by'} ${selectName(state, doneBy)}`;
}

/** "3 of 5": how many of the room's members have done their copy of an Everyone to-do. */
export function selectEveryoneCount(state, groupId) {
  const done = selectCopies(state, groupId).filter(isDone).length;
  return countLabel({ done, total: selectMembers(state).length });
}

import { memoizeByObject } from '../../../core/memoize.js';
import { membersOf } from '../../../core/roomState.js';

/** The Room of the API. */
export const roomView = memoizeByObject((state) => ({
  ...state.room,
  memberIds: membersOf(state).map((member) => member.id),
  members: membersOf(state),
  formerMembers: state.people.filter((person) => person.leftAt),
  todoCount: state.todos.length,
  doneCount: state.todos.filter((todo) => todo.status === 'done').length,
}));

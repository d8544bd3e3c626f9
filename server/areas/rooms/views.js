import { memoizeByObject } from '../../../core/memoize.js';
import { membersOf } from '../../../core/roomState.js';
import { ref } from '../../platform/http/jsonTypes.js';

/** The Room of the API. */
export const roomView = memoizeByObject((state) => ({
  ...state.room,
  memberIds: membersOf(state).map((member) => member.id),
  members: membersOf(state),
  formerMembers: state.people.filter((person) => person.leftAt),
  todoCount: state.todos.length,
  doneCount: state.todos.filter((todo) => todo.status === 'done').length,
}));

const IRREGULAR = { people: 'Person', categories: 'Category' };

/** The shape of a collection's records in the API's description: `Todo` for `todos`. */
export const recordShape = (name) =>
  ref(IRREGULAR[name] ?? name[0].toUpperCase() + name.slice(1, -1));

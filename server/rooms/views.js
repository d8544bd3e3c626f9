import { memoizeByObject } from '../../core/memoize.js';
import { membersOf } from '../../core/roomState.js';

/** The Room of the API. */
export const roomView = memoizeByObject((state) => ({
  ...state.room,
  memberIds: membersOf(state).map((member) => member.id),
  members: membersOf(state),
  formerMembers: state.people.filter((person) => person.leftAt),
  todoCount: state.todos.length,
  doneCount: state.todos.filter((todo) => todo.status === 'done').length,
}));

// States are immutable, so only the records that a change replaced are encoded again.
const recordJson = memoizeByObject((record) => JSON.stringify(record));
const listText = (records) => `[${records.map(recordJson).join()}]`;

export const listJson = memoizeByObject((records) => Buffer.from(listText(records)));

export function snapshotJson({ room, ...collections }) {
  const lists = Object.entries(collections).map(([name, list]) => `"${name}":${listText(list)}`);
  return `{"room":${recordJson(room)},${lists.join()}}`;
}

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
// Each carries the comma that follows it, and a list's last comma becomes its bracket.
const recordBytes = memoizeByObject((record) => Buffer.from(`${JSON.stringify(record)},`));

export const listJson = memoizeByObject((records) => {
  if (records.length === 0) return Buffer.from('[]');
  const list = Buffer.concat([Buffer.from('['), ...records.map(recordBytes)]);
  list.write(']', list.length - 1);
  return list;
});

export function snapshotJson({ room, ...collections }) {
  const lists = Object.entries(collections).flatMap(([name, records]) => [
    Buffer.from(`,"${name}":`),
    listJson(records),
  ]);
  return Buffer.concat([
    Buffer.from(`{"room":${JSON.stringify(room)}`),
    ...lists,
    Buffer.from('}'),
  ]);
}

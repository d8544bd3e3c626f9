// For tests: a room that is changed through the real writes, on a clock that the test moves.
import { historyLines } from '../history/lines.js';
import { applyChange, NO_ROOM } from '../roomState.js';
import { decideWrite } from '../writes/catalog.js';
import { joinRoom } from '../writes/membership.js';
import { roomProgress } from './roomProgress.js';

const actorNamed = (name) => ({ id: name, displayName: name, avatarUrl: null });

/** Members' ids are their names. Times without a zone are the device's. */
export function testRoom({ startDate, endDate, members = ['Ann', 'Ben'], createdAt }) {
  let now = new Date(createdAt ?? `${startDate}T09:00`).toISOString();
  let serial = 0;

  function commit(name, change) {
    const { cause = null } = change;
    for (const line of historyLines(room.state, change)) {
      const at = Math.max(Date.parse(now), (Date.parse(room.history.at(-1)?.at) || 0) + 1);
      room.history.push({ ...line, actorId: name, cause, at: new Date(at).toISOString() });
    }
    room.state = applyChange(room.state, change);
  }

  const room = {
    state: NO_ROOM,
    history: [],
    at(time) {
      now = new Date(time).toISOString();
      return room;
    },
    write(name, type, id, body) {
      const write = { type, key: `key-${serial++}`, roomId: 'room', id, body };
      commit(name, decideWrite(room.state, write, { actor: actorNamed(name), now }));
    },
    join(name) {
      commit(name, joinRoom({ state: room.state, actor: actorNamed(name), now }));
    },
    add: (count, fields) =>
      Array.from({ length: count }, () => {
        const id = `todo-${room.state.todos.length + 1}-${serial}`;
        const title = `Task ${room.state.todos.length + 1}`;
        room.write(members[0], 'todo.create', id, { title, ...fields });
        return id;
      }),
    addCategory(name, dueDate) {
      room.write(members[0], 'category.create', name, { name, dueDate });
      return name;
    },
    edit: (name, id, body) => room.write(name, 'todo.update', id, body),
    tick: (name, ...ids) => ids.forEach((id) => room.edit(name, id, { status: 'done' })),
    progress: () => roomProgress(room.state, now),
    line: (name) => room.progress().members.find(({ id }) => id === name),
  };

  const details = { name: 'Study group', goal: 'Pass the exam', startDate, endDate };
  room.write(members[0], 'room.create', 'room', details);
  members.slice(1).forEach(room.join);
  return room;
}

export function inTimeZone(zone, run) {
  const before = Intl.DateTimeFormat().resolvedOptions().timeZone;
  process.env.TZ = zone;
  try {
    return run();
  } finally {
    process.env.TZ = before;
  }
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assigneeOf, copiesByGroup, sharedFieldsOf } from '../copies.js';
import { addDays, HOUR_MS } from '../dates.js';
import { historyLines } from '../history/lines.js';
import { testRoom } from '../progress/testRoom.js';
import { Refusal } from '../refusal.js';
import { byId, isMember } from '../roomState.js';
import { parse } from '../schemas/fields.js';
import { EVERYONE, SIZES } from '../schemas/todo.js';
import { undoSchema } from '../schemas/undo.js';
import { derivedId } from './derivedId.js';
import { undoBetween } from './undoSteps.js';

const PEOPLE = ['Ann', 'Ben', 'Cy', 'Dee'].map((name) => derivedId(name));
const CATEGORY = derivedId('category');
const START = '2027-03-01';

// Each takes the room, who acts, a to-do's id and some random values.
const edit = (bodyOf) => (room, actor, id, values) => room.edit(actor, id, bodyOf(values));
const EDITS = {
  tick: edit(() => ({ status: 'done' })),
  untick: edit(() => ({ status: 'open' })),
  assign: edit(({ assigneeId, flag }) => ({ assigneeId, ungroup: flag })),
  share: edit(() => ({ assigneeId: EVERYONE })),
  start: edit(({ flag }) => ({ started: flag })),
  askForHelp: edit(({ flag }) => ({ needsHelp: flag })),
  plan: edit(({ dueDate, size, flag }) => ({ dueDate, size, categoryId: flag ? CATEGORY : null })),
  handOverAll(room, actor, _, { assigneeId }) {
    const to = assigneeId === EVERYONE ? null : assigneeId;
    const assignments = room.state.todos.map(({ id, assigneeId: from }) => ({ id, from, to }));
    room.write(actor, 'todo.assignMany', undefined, { assignments });
  },
  moveDeadline: (room, actor, _, { dueDate }) =>
    room.write(actor, 'category.update', CATEGORY, { dueDate }),
  moveEnd: (room, actor, _, { dueDate }) =>
    room.write(actor, 'room.update', undefined, { endDate: dueDate ?? START }),
  add(room, actor, _, { assigneeId, dueDate, size, time }) {
    room.write(actor, 'todo.create', derivedId(time), { title: 'Task', assigneeId, dueDate, size });
  },
};
const MOVES = {
  leave: (room, actor) => actor !== PEOPLE[0] && room.write(actor, 'room.leave'),
  join: (room, actor) => isMember(room.state, actor) || room.join(actor),
};
const ACTS = {
  ...EDITS,
  ...MOVES,
  write: edit(({ time }) => ({ memo: `Notes ${time}` })),
  remove: (room, actor, id) => room.write(actor, 'todo.remove', id),
};

const steps = fc.array(
  fc.record({
    act: fc.constantFrom('add', 'add', 'tick', 'tick', 'join', ...Object.keys(ACTS)),
    actor: fc.constantFrom(...PEOPLE),
    hoursLater: fc.integer({ min: 1, max: 30 }),
    pick: fc.nat(),
    assigneeId: fc.constantFrom(null, EVERYONE, ...PEOPLE),
    dueDate: fc.option(fc.nat(45).map((day) => addDays(START, day))),
    size: fc.constantFrom(null, ...SIZES),
    flag: fc.boolean(),
  }),
  { maxLength: 60, size: 'max' },
);

/** Calls check({ room, before, act, actor }) after each write that the rules allowed. */
function afterAnyWrite(check) {
  const play = (played) => {
    const room = testRoom({ startDate: START, endDate: '2027-04-11', members: PEOPLE.slice(0, 3) });
    room.write(PEOPLE[0], 'category.create', CATEGORY, { name: 'Draft' });
    let time = Date.parse(`${START}T23:00Z`);
    for (const { act, actor, hoursLater, pick, ...values } of played) {
      const before = room.at((time += hoursLater * HOUR_MS)).state;
      try {
        ACTS[act](room, actor, before.todos[pick % before.todos.length]?.id, { ...values, time });
      } catch (error) {
        if (error instanceof Refusal) continue;
        throw error;
      }
      check({ room, before, act, actor });
    }
  };
  fc.assert(fc.property(steps, play), { seed: 20270110, numRuns: 120 });
}

test('lines add up to the room, and nobody has two copies of one to-do', () => {
  afterAnyWrite(({ room }) => {
    const { team, members, leavers, unassigned } = room.progress();
    for (const field of ['total', 'done', 'overdue', 'hours', 'hoursDone']) {
      const sum = [...members, ...leavers, unassigned].reduce((n, line) => n + line[field], 0);
      assert.equal(sum, team[field], field);
    }
    for (const copies of copiesByGroup(room.state.todos).values()) {
      const holders = new Set(copies.map((copy) => copy.assigneeId ?? copy.creditedTo));
      assert.deepEqual([holders.size, holders.has(null)], [copies.length, false]);
      for (const copy of copies) assert.deepEqual(sharedFieldsOf(copy), sharedFieldsOf(copies[0]));
    }
  });
});

test('finished work never changes whose it is through a leave or a join', () => {
  const credit = ({ todos }) =>
    todos.filter(({ status }) => status === 'done').map(({ id, creditedTo }) => [id, creditedTo]);
  const doneByPerson = (room) => {
    const { members, leavers } = room.progress();
    return PEOPLE.map((id) => [...members, ...leavers].find((line) => line.id === id)?.done ?? 0);
  };
  afterAnyWrite(({ room, before, act }) => {
    if (!MOVES[act]) return;
    assert.deepEqual(credit(room.state), credit(before));
    const counts = PEOPLE.map((id) => credit(before).filter(([, to]) => to === id).length);
    assert.deepEqual(doneByPerson(room), counts);
  });
});

test('any edit and its Undo leave every record and every figure as it was', () => {
  // A copy that comes back may lack a memo that another copy holds, and goes to the end.
  const records = ({ room, categories, todos }) => ({
    room,
    categories,
    todos: new Map(todos.map(({ updatedAt: _, memo: __, ...todo }) => [todo.id, todo])),
  });
  afterAnyWrite(({ room, before, act, actor }) => {
    const after = room.state;
    if (!EDITS[act]) return;
    const undo = undoBetween(before, after);
    if (undo) room.write(actor, 'room.undo', undefined, parse(undoSchema, undo));
    assert.deepEqual(records(room.state), records(before));

    const figures = room.progress();
    room.state = { ...before, people: room.state.people };
    assert.deepEqual(figures, room.progress());
    room.state = after;
  });
});

test('no to-do changes its owner, date, size or tick without a line of history', () => {
  const shown = (todo) => ({
    ...sharedFieldsOf(todo),
    assigneeId: assigneeOf(todo),
    status: todo.status,
  });
  afterAnyWrite(({ room: { state }, before }) => {
    const todos = state.todos.filter((todo) => todo !== byId(before.todos).get(todo.id));
    const lines = historyLines(before, { put: { todos } });
    for (const todo of todos.filter(({ id }) => byId(before.todos).has(id))) {
      const own = lines.filter(({ todoId }) => todoId === todo.id);
      const told = Object.fromEntries(own.map(({ field, to }) => [field, to]));
      assert.deepEqual({ ...shown(byId(before.todos).get(todo.id)), ...told }, shown(todo));
    }
  });
});

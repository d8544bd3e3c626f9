import { assigneeOf } from '../core/copies.js';
import { addDays, dateOf } from '../core/dates.js';
import { roomProgress } from '../core/progress/roomProgress.js';
import { proposePlan } from '../core/replan/proposal.js';
import { membersOf } from '../core/roomState.js';

function linkEdits({ folders, resources }, { pick, word, site }) {
  const [folder, link] = [pick(folders), pick(resources)];
  // Few enough that two members save the same one.
  const url = `${site}/page/${pick([1, 2, 3, 4])}`;
  const edits = pick([{ title: word }, { url }, { folderId: folder?.id }, { aiState: 'pending' }]);
  const saveLink = folder && ['resource.create', { body: { folderId: folder.id, url } }];
  return [
    ['folder.create', { body: { name: word } }],
    saveLink,
    saveLink,
    folders.length > 1 && ['folder.remove', { id: folder.id }],
    link && ['resource.update', { id: link.id, body: edits }],
    link && ['resource.remove', { id: link.id }],
  ].filter(Boolean);
}

function routineEdits(state, { pick, word }) {
  const routine = pick(state.routines);
  const terms = pick([{ weekdays: [1, 3, 5] }, { timesPerWeek: 2 }]);
  const startDate = addDays(dateOf(Date.now()), -5);
  const create = ['routine.create', { body: { title: word, startDate, ...terms } }];
  if (!routine) return [create, create];

  const { id } = routine;
  const date = addDays(startDate, pick([3, 4, 5, 5]));
  const mark = (fields) => ['routine.setDay', { id, body: { date, ...fields } }];
  const memberIds = pick([null, [pick(membersOf(state)).id]]);
  return [
    pick([create, ['routine.remove', { id }]]),
    ['routine.update', { id, body: pick([terms, { title: word }, { memberIds }]) }],
    mark({ state: 'done' }),
    mark({ state: pick(['open', 'skipped']) }),
    mark({ state: 'done', note: word }),
    mark({ note: pick([word, '']) }),
  ];
}

function eventEdits({ events }, { pick, word, date }) {
  const repeatUntil = pick([null, addDays(date, 21)]);
  const create = ['event.create', { body: { title: word, date, allDay: true, repeatUntil } }];
  const id = pick(events)?.id;
  if (!id) return [create];
  const edit = ['event.update', { id, body: { title: word, date, andFollowing: true } }];
  return [create, pick([edit, edit, ['event.removeFollowing', { id }]])];
}

/** What the Re-plan sheet would send, if it has anything to propose. */
function replans(state, { pick }) {
  const progress = roomProgress(state, new Date().toISOString());
  const withoutId = pick([undefined, pick(membersOf(state)).id]);
  const body = proposePlan(state, progress, { movesLimits: pick([true, false]), withoutId });
  const replan = ['room.replan', { body }];
  return body.moves.length + body.limits.length > 0 ? [replan, replan, replan] : [];
}

/** [type, target] for something that a member looking at `state` might do. */
export function randomEdit(state, { pick, word, site }) {
  const todo = pick(state.todos);
  const someone = () => pick([null, 'everyone', ...membersOf(state).map(({ id }) => id)]);
  const categoryId = pick(state.categories).id;
  const date = addDays(state.room.startDate, pick([0, 3, 12, 30]));
  const editTodo = (body) => ['todo.update', { id: todo.id, body }];

  const always = [
    ['todo.create', { body: { title: word, categoryId, assigneeId: someone(), dueDate: date } }],
    [
      'todo.createMany',
      { body: { todos: [{ title: word, category: pick(['A', 'B']) }, { title: word }] } },
    ],
    ['category.create', { body: { name: word } }],
    ['category.update', { id: categoryId, body: { dueDate: pick([null, date]) } }],
    ['category.remove', { id: categoryId }],
    ...eventEdits(state, { pick, word, date }),
    ['room.update', { body: pick([{ name: word }, { endDate: date }]) }],
    ['member.setAway', { body: { awayUntil: pick([null, date]) } }],
    ['me.update', { body: { displayName: word } }],
    ...linkEdits(state, { pick, word, site }),
    ...routineEdits(state, { pick, word }),
  ];
  if (!todo) return pick(always);
  const step = { title: word, assigneeId: assigneeOf(todo) };
  const to = pick(membersOf(state)).id;
  const move = { id: todo.id, from: todo.assigneeId, to, fromDate: todo.dueDate, toDate: date };
  return pick([
    ...always,
    editTodo({ status: 'done' }),
    editTodo({ status: 'open' }),
    editTodo({ title: word, dueDate: date }),
    editTodo({ memo: word, baseMemo: todo.memo }),
    editTodo({ assigneeId: someone() }),
    editTodo({ assigneeId: todo.assigneeId, ungroup: true }),
    editTodo({ started: true, ifHeldBy: assigneeOf(todo) }),
    editTodo({ needsHelp: true }),
    editTodo({ categoryId }),
    editTodo({ removePhotoKeys: todo.photoKeys.slice(0, 1) }),
    [
      'todo.assignMany',
      { body: { assignments: [{ id: todo.id, from: todo.assigneeId, to: null }] } },
    ],
    ['todo.createMany', { body: { todos: [step, step], replaces: todo.id } }],
    ['room.replan', { body: { moves: [move] } }],
    ...replans(state, { pick }),
    ['todo.remove', { id: todo.id }],
  ]);
}

// What the history says of one to-do. Its `lines` come oldest first.
import { daysBetween } from '../dates.js';
import { dueDayOf } from '../progress/dueDay.js';
import { isDone, ownerOf } from '../progress/todoFacts.js';
import { byId } from '../roomState.js';
import { dateFor } from '../routines/attendance.js';
import { EVERYONE } from '../schemas/todo.js';

// A line's time may run a little ahead of the clock. A tick older than this was made offline.
const PROMPT_MS = 60_000;

/** Less each change that its author took back. An Undo that matches none is a change like any other. */
export function withoutUndone(lines) {
  if (!lines.some(({ cause }) => cause === 'undo')) return lines;
  const kept = [];
  for (const line of lines) {
    const index = line.cause === 'undo' ? kept.findLastIndex((l) => l.field === line.field) : -1;
    const { actorId, from, to } = kept[index] ?? {};
    if (actorId === line.actorId && from === line.to && to === line.from) kept.splice(index, 1);
    else kept.push(line);
  }
  return kept;
}

/** A re-plan is the team's, and so is the date of an Everyone to-do. */
export function isPutOff(line, todo, past) {
  const { field, from, to, at, actorId, ownerId, cause, forEveryone } = line;
  if (actorId !== ownerId || cause === 'replan' || forEveryone) return false;
  if (field === 'dueDate') return Boolean(from) && (!to || to > from);
  if (field !== 'categoryId' || !todo) return false;
  return past.dueDayAt(todo, at, to) > past.dueDayAt(todo, at, from);
}

function tickOf(todo, lines) {
  const { at } = lines.find(({ doneAt }) => doneAt === todo.doneAt) ?? { at: todo.doneAt };
  const isPrompt = Date.parse(at) - Date.parse(todo.doneAt) < PROMPT_MS;
  return { moment: isPrompt ? at : todo.doneAt, receivedAt: at };
}

/** Who let go of it for good, who had it when they left, and from whom its owner has it. */
function handsOf(ownerId, handOvers) {
  const given = handOvers.filter(({ from, to }) => from && from !== EVERYONE && to !== EVERYONE);
  const others = given.filter(({ from }) => from !== ownerId);
  const idsOf = (lines) => [...new Set(lines.map(({ from }) => from))];
  const isTakenOver = ownerId && given.length > 0 && given[0].from !== ownerId;
  return {
    handedOnBy: idsOf(others.filter(({ cause }) => cause !== 'leave')),
    leftOpenBy: idsOf(others.filter(({ cause }) => cause === 'leave')),
    takenOverFrom: isTakenOver ? others.at(-1).from : null,
  };
}

/** Not so for someone who passes their own overdue work on and takes it back. */
function wasTakenOverdue(todo, handOvers, wasOverdueAt, lateCopyAt) {
  const ownerId = ownerOf(todo);
  const takenAt = handOvers.findLast(({ to }) => to === ownerId)?.at ?? lateCopyAt;
  if (!takenAt || !wasOverdueAt(takenAt)) return false;
  return !handOvers.some(({ from, at }) => from === ownerId && wasOverdueAt(at));
}

/** `lateCopyAt` is when a copy of an Everyone to-do was made, if that was after the first. */
export function storyOf(todo, lines, { state, period, past, dateOf, lateCopyAt }) {
  const tick = isDone(todo) ? tickOf(todo, lines) : null;
  const whileOpen = withoutUndone(lines).filter(({ at }) => !tick || at <= tick.receivedAt);
  const handOvers = whileOpen.filter(({ field }) => field === 'assigneeId');
  const wasOverdueAt = (instant) => past.dueDayAt(todo, instant) < dateOf(instant);

  const dueDay = tick ? past.dueDayAt(todo, tick.moment) : dueDayOf(state, todo, period.timeZone);
  // Who ticks on the due day is on time, whatever the day is where the report is read.
  const owner = byId(state.people).get(ownerOf(todo));
  const ownDateOf = (instant) => (owner?.timeZone ? dateFor(owner, instant) : dateOf(instant));
  const doneOn = tick && ownDateOf(todo.doneAt);
  const daysPast = Math.max(0, daysBetween(dueDay, doneOn ?? period.today));
  const isExcused = daysPast > 0 && wasTakenOverdue(todo, handOvers, wasOverdueAt, lateCopyAt);
  return {
    todo,
    ownerId: ownerOf(todo),
    firstDate: past.firstDateOf(todo),
    dueDay,
    doneOn,
    receivedOn: tick && ownDateOf(tick.receivedAt),
    daysLate: tick && isExcused ? 0 : daysPast,
    wasTakenOverdue: isExcused,
    putOffBy: whileOpen.filter((line) => isPutOff(line, todo, past)).map(({ actorId }) => actorId),
    ...handsOf(ownerOf(todo), handOvers),
  };
}

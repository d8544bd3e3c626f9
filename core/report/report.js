import { copiesIn } from '../copies.js';
import { addDays } from '../dates.js';
import { gather } from '../lists.js';
import { burnUp } from '../progress/burnUp.js';
import { dayNumbering } from '../progress/period.js';
import { roomProgress } from '../progress/roomProgress.js';
import { totalHours } from '../progress/sizes.js';
import { byId, isMember, nameOf } from '../roomState.js';
import { pastDates } from './pastDates.js';
import { isPutOff, storyOf, withoutUndone } from './todoStory.js';

/** The history lines that a report reads. */
export const REPORTED_FIELDS = ['assigneeId', 'categoryId', 'dueDate', 'endDate', 'status'];

const compare = (a, b) => Number(a > b) - Number(a < b);

/** Finished work in the order of its ticks, then open work by its day. */
const inOrder = (a, b) =>
  Number(!a.doneOn) - Number(!b.doneOn) ||
  compare(a.todo.doneAt ?? a.dueDay, b.todo.doneAt ?? b.dueDay);

function countsOf(ids) {
  const lists = gather(ids, (id) => id);
  return (id) => lists.get(id)?.length ?? 0;
}

function storiesOf(linesByTodo, context) {
  const { todos } = context.state;
  const stories = todos.map((todo) => {
    const copies = copiesIn(todos, todo.groupId);
    const lateCopyAt = copies.some(({ createdAt }) => createdAt < todo.createdAt) && todo.createdAt;
    return storyOf(todo, linesByTodo.get(todo.id) ?? [], { ...context, lateCopyAt });
  });
  return stories.sort(inOrder);
}

/** Deleting a to-do does not wipe out that it was put off. */
const putOffsOfDeleted = (linesByTodo, { state, past }) =>
  [...linesByTodo]
    .filter(([todoId]) => todoId && !byId(state.todos).has(todoId))
    .flatMap(([, lines]) => withoutUndone(lines).filter((line) => isPutOff(line, null, past)))
    .map(({ actorId }) => actorId);

function peopleOf(stories, deletedPutOffs, { state, progress, dateOf }) {
  const byOwner = gather(stories, ({ ownerId }) => ownerId);
  const putOffs = countsOf([...stories.flatMap(({ putOffBy }) => putOffBy), ...deletedPutOffs]);
  const handedOn = countsOf(stories.flatMap(({ handedOnBy }) => handedOnBy));
  const leftOpen = countsOf(stories.flatMap(({ leftOpenBy }) => leftOpenBy));
  const firstDay = [state.room.startDate, dateOf(state.room.createdAt)].sort()[1];
  const keepers = progress.routines.flatMap(({ people }) => people);
  const ids = [progress.members, state.people, progress.leavers, keepers]
    .flat()
    .map(({ id }) => id);

  return [...new Set(ids)].map((id) => {
    const { joinedAt, leftAt } = byId(state.people).get(id) ?? {};
    const own = byOwner.get(id) ?? [];
    const finished = own.filter(({ doneOn }) => doneOn);
    const stillOpen = own.filter(({ doneOn }) => !doneOn);
    return {
      id,
      name: nameOf(state, id),
      left: !isMember(state, id),
      joinedOn: joinedAt && dateOf(joinedAt) > firstDay ? dateOf(joinedAt) : null,
      leftOn: leftAt ? dateOf(leftAt) : null,
      done: finished.length,
      total: own.length,
      hoursDone: totalHours(finished.map(({ todo }) => todo)),
      onTime: finished.filter(({ daysLate }) => daysLate === 0).length,
      putOff: putOffs(id),
      tookOver: own.filter(({ takenOverFrom }) => takenOverFrom).length,
      handedOn: handedOn(id),
      leftOpen: leftOpen(id),
      open: stillOpen.length,
      overdue: stillOpen.filter(({ daysLate }) => daysLate > 0).length,
      finished,
      stillOpen,
      routines: progress.routines.flatMap(({ routine, people }) => {
        const line = people.find((each) => each.id === id);
        return line ? { title: routine.title, kept: line.kept, due: line.due } : [];
      }),
    };
  });
}

/** A deadline's `outcome` is met, late (all done, but after it), missed, ahead or empty. */
function deadlinesOf(stories, { progress, past }) {
  const byCategory = gather(stories, ({ todo }) => todo.categoryId);
  return progress.deadlines.map((deadline) => {
    const { id, dueDate, open, total } = deadline;
    const doneOn = open === 0 && total > 0 ? byCategory.get(id).at(-1).doneOn : null;
    const outcome =
      (total === 0 && 'empty') ||
      (doneOn && (doneOn <= dueDate ? 'met' : 'late')) ||
      (dueDate < progress.period.today ? 'missed' : 'ahead');
    return { ...deadline, firstDate: past.firstDateOf(deadline), doneOn, outcome };
  });
}

/** The days on which a re-plan was applied and not taken back. */
function replanDays(linesByTodo, dateOf) {
  // One re-plan can write thousands of lines, and finding an instant's day is slow.
  const minutes = new Set();
  for (const [todoId, lines] of linesByTodo) {
    if (!todoId) continue;
    for (const { cause, at } of withoutUndone(lines)) {
      if (cause === 'replan') minutes.add(at.slice(0, 'YYYY-MM-DDTHH:mm'.length));
    }
  }
  return [...new Set([...minutes].map((minute) => dateOf(`${minute}Z`)))].sort();
}

/**
 * Who did what in a room, at `now`. `history` is { lines, from }: its lines, oldest first, and the
 * instant since which they are complete. For `calendar`, see periodOf.
 */
export function reportOf(state, history, now, calendar) {
  const progress = roomProgress(state, now, calendar);
  const { period } = progress;
  const dayOf = dayNumbering(period);
  const dates = new Map();
  function dateOf(instant) {
    const day = dayOf(instant);
    if (!dates.has(day)) dates.set(day, addDays(period.startDate, day));
    return dates.get(day);
  }
  const past = pastDates(state, history.lines, period.timeZone);
  const context = { state, progress, period, past, dateOf };
  const linesByTodo = gather(history.lines, ({ todoId }) => todoId);
  const stories = storiesOf(linesByTodo, context);

  return {
    state,
    progress,
    chart: burnUp(state, period),
    stories,
    people: peopleOf(stories, putOffsOfDeleted(linesByTodo, context), context),
    unassigned: stories.filter(({ ownerId }) => !ownerId),
    deadlines: deadlinesOf(stories, context),
    firstEndDate: past.endAt(''),
    replannedOn: replanDays(linesByTodo, dateOf),
    historyFrom: dateOf(history.from),
    isHistoryWhole: history.from <= state.room.createdAt,
  };
}

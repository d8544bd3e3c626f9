// What one room holds for one person on the days to come, if nothing more gets done.
import { addDays, dateOf, daysBetween, startOfDate } from '../dates.js';
import { memoizeLatest } from '../memoize.js';
import { promisedDays } from '../nudges/promises.js';
import { dueDayOf, soonestFirst } from '../progress/dueDay.js';
import { isAwayOn } from '../progress/presence.js';
import { roomProgress } from '../progress/roomProgress.js';
import { isDone } from '../progress/todoFacts.js';
import { byId } from '../roomState.js';
import { includes, runsOn } from '../routines/schedule.js';
import { todayIn } from '../today/today.js';

const SECOND_CALL_DAYS = 4;
const DEADLINE_NOTICE_DAYS = [1, 3];

/** The room with only one person's open work in it, since it is gone through for many days. */
function narrowed(state, myId) {
  return {
    ...state,
    todos: state.todos.filter((todo) => todo.assigneeId === myId && !isDone(todo)),
    // Copies, or the lines of later days would push out today's, which the screens rely on.
    routines: state.routines.map((routine) => ({ ...routine })),
    routineLogs: state.routineLogs.filter(({ userId }) => userId === myId),
  };
}

const openWorkOf = (mine, userId, date) => [
  ...soonestFirst(mine, mine.todos),
  ...mine.routines.filter((each) => includes(each, userId) && runsOn(each, mine.room, date)),
];

function isQuietByEndOf(mine, date) {
  const lastMoment = new Date(startOfDate(addDays(date, 1)) - 1).toISOString();
  return roomProgress(mine, lastMoment).members[0].quiet;
}

/** Returns daysQuiet(date): 0 on the day of turning Quiet, and negative before it. */
function countingQuietDays(mine, today) {
  const [{ lastActiveAt, joinedAt }] = mine.people;
  if (mine.todos.length + mine.routines.length === 0) return () => -1;
  // It may have happened already, while the app was closed.
  const longAgo = addDays(today, -SECOND_CALL_DAYS - 1);
  let date = [longAgo, dateOf(lastActiveAt ?? joinedAt)].sort()[1];
  let quietOn = null;
  return (asked) => {
    for (; !quietOn && date <= asked; date = addDays(date, 1)) {
      if (isQuietByEndOf(mine, date)) quietOn = date;
    }
    return quietOn ? daysBetween(quietOn, asked) : -1;
  };
}

/** Deadlines and the room's end, less those whose work is all finished or a teammate's. */
function deadlinesFor({ room, categories, todos }, userId) {
  const isOnMe = (todo) => !isDone(todo) && [userId, null].includes(todo.assigneeId);
  const concernsMe = (work) => work.length === 0 || work.some(isOnMe);
  const dated = categories
    .filter(({ dueDate }) => dueDate && dueDate < room.endDate)
    .filter(({ id }) => concernsMe(todos.filter(({ categoryId }) => categoryId === id)))
    .map(({ name, dueDate }) => ({ name, date: dueDate }));
  const end = { name: room.name, date: room.endDate, isEnd: true };
  return concernsMe(todos) ? [...dated, end] : dated;
}

function workOutOutlook(state, userId, nudges, today) {
  const { room } = state;
  const me = byId(state.people).get(userId);
  const mine = narrowed(state, userId);
  const promised = promisedDays(userId, nudges, mine);
  const dated = mine.todos.map((todo) => ({
    todo,
    dueDates: [dueDayOf(mine, todo), promised.get(todo.id)],
  }));
  const deadlines = deadlinesFor(state, userId);
  const daysQuiet = countingQuietDays({ ...mine, people: [me] }, today);
  const isThere = (date) => date <= room.endDate && !isAwayOn(me, date);

  function itemsOn(date, hasFaded) {
    const counts = (dueDate) => (hasFaded ? dueDate === date : dueDate <= date);
    const own = dated.filter(({ dueDates }) => dueDates.some(counts));
    const dueIds = new Set(
      own.filter(({ dueDates }) => dueDates.includes(date)).map(({ todo }) => todo.id),
    );
    const todos = own.map(({ todo }) => todo);
    const part = hasFaded ? { ...mine, todos, routines: [], events: [] } : { ...mine, todos };
    return todayIn(part, userId, date, nudges)
      .items.filter(({ kind, isLeft }) => isLeft || kind === 'event')
      .map((item) => ({ ...item, isLate: item.kind === 'todo' && !dueIds.has(item.todo.id) }));
  }

  function workOutDay(date) {
    if (!isThere(date)) return null;
    const quietFor = daysQuiet(date);
    const isCalledBack = quietFor === 0 || quietFor === SECOND_CALL_DAYS;
    return {
      room,
      items: itemsOn(date, quietFor > SECOND_CALL_DAYS),
      deadlines: deadlines.filter((deadline) =>
        DEADLINE_NOTICE_DAYS.includes(daysBetween(date, deadline.date)),
      ),
      waiting: isCalledBack ? openWorkOf(mine, userId, date) : [],
    };
  }

  const days = new Map();
  return {
    isThere,
    on: (date) => (days.has(date) ? days : days.set(date, workOutDay(date))).get(date),
  };
}

const forRoom = memoizeLatest();

/**
 * `on(date)` gives { room, items, deadlines, waiting }, or null on a day when the person is not
 * `isThere`. `waiting` is their open work, on the two days on which they are called back.
 * It is remembered, so a tick works out its own room again and no other.
 */
export function outlookOf(state, userId, nudges, today) {
  const midnight = startOfDate(today).getTime();
  return forRoom(state, userId, [nudges, midnight], () =>
    workOutOutlook(state, userId, nudges, today),
  );
}

import { daysBetween } from '../dates.js';
import { memoizeByObject, memoizeLatest } from '../memoize.js';
import { isMember, membersOf, nameOf, sortCategories } from '../roomState.js';
import { routineProgress } from '../routines/routineProgress.js';
import { dueDayOf } from './dueDay.js';
import { forecastOf } from './forecast.js';
import { gather } from './gather.js';
import { dayNumbering, periodOf } from './period.js';
import { presenceOf } from './presence.js';
import { memberStanding, standingOf, teamStanding, unassignedStanding } from './standing.js';
import { addToTally, emptyTally } from './tally.js';
import { byDueDate, isDone, ownerOf } from './todoFacts.js';

/** Gives a to-do its day numbers, worked out once for all the lines that it counts in. */
function numberingOfWork({ room, categories }, period) {
  const limits = { room, categories };
  const { startDate, timeZone } = period;
  const dayOf = dayNumbering(period);
  return memoizeByObject((todo) => {
    const addedDay = dayOf(todo.createdAt);
    return {
      todo,
      addedDay,
      firstDay: todo.assignedAt > todo.createdAt ? dayOf(todo.assignedAt) : addedDay,
      dueDay: daysBetween(startDate, dueDayOf(limits, todo, timeZone)),
      doneDay: isDone(todo) ? dayOf(todo.doneAt) : null,
    };
  });
}

// A teammate's clock may run ahead of this device's.
const doneBy = (lastDay, item) =>
  item.doneDay !== null && item.doneDay > lastDay ? { ...item, doneDay: lastDay } : item;

function tallyOf(work, period) {
  const tally = emptyTally();
  for (const item of work) addToTally(tally, item, period);
  return tally;
}

// The room expected a to-do from when it was made, even if nobody had it until the tick.
const asTheRoomSawIt = (item) =>
  item.doneDay !== null && item.todo.assignedAt >= item.todo.doneAt
    ? { ...item, firstDay: item.addedDay }
    : item;

const NO_WORK = { work: [], tally: emptyTally(), holders: new Set() };

function groupsOf(work, keyOf, period) {
  const groupOf = (own) => ({
    work: own,
    tally: tallyOf(own, period),
    holders: new Set(
      own.filter(({ doneDay }) => doneDay === null).map(({ todo }) => todo.assigneeId),
    ),
  });
  return new Map([...gather(work, keyOf)].map(([key, own]) => [key, groupOf(own)]));
}

function countWork(work, period) {
  return {
    byOwner: groupsOf(work, ({ todo }) => ownerOf(todo), period),
    byCategory: groupsOf(work, ({ todo }) => todo.categoryId, period),
    whole: tallyOf(work.map(asTheRoomSawIt), period),
    usesSizes: work.some(({ todo }) => todo.size),
    forecast: forecastOf(work, period),
  };
}

const recall = memoizeLatest();

/**
 * A nudge, an event, a routine's tick or a new minute changes no to-do, so the count is kept. A
 * tick changes one, so the day numbers of the rest are kept.
 */
function countedWork(state, period, now) {
  const { startDate, endDate, today, timeZone = new Date(now).getTimezoneOffset() } = period;
  const days = [startDate, endDate, timeZone];
  const numbered = recall(state.categories, 'days', days, () => numberingOfWork(state, period));
  const workOf = (todo) => doneBy(period.todayIndex, numbered(todo));
  return recall(state.todos, 'work', [state.categories, today, ...days], () =>
    countWork(state.todos.map(workOf), period),
  );
}

function categoryLines(state, byCategory, period) {
  const lineIds = [...membersOf(state).map(({ id }) => id), null];
  return sortCategories(state.categories).map((category) => {
    const { tally, holders } = byCategory.get(category.id) ?? NO_WORK;
    return {
      ...category,
      ...standingOf(tally, period),
      holderIds: lineIds.filter((id) => holders.has(id)),
    };
  });
}

/** Every figure of a room at `now`. For `calendar`, see periodOf. */
export function roomProgress(state, now, calendar) {
  const period = periodOf(state.room, now, calendar);
  const { byOwner, byCategory, whole, usesSizes, forecast } = countedWork(state, period, now);
  const { routines, byMember, totals } = routineProgress(state, now, period);

  const members = membersOf(state).map((member) => {
    const { work, tally } = byOwner.get(member.id) ?? NO_WORK;
    const kept = byMember.get(member.id);
    const standing = memberStanding({ ...member, routines: kept }, tally, work, period);
    const awaitedSince = kept.isAwaited ? member.joinedAt : tally.awaitedSince;
    const presence = presenceOf(member, awaitedSince, period, now);
    return { ...member, ...standing, ...presence, routines: kept };
  });
  const leavers = [...byOwner]
    .filter(([id]) => id && !isMember(state, id))
    .map(([id, { tally }]) => ({
      id,
      displayName: nameOf(state, id),
      left: true,
      ...standingOf(tally, period),
    }));
  const unassigned = unassignedStanding((byOwner.get(null) ?? NO_WORK).tally, whole, period);
  const categories = categoryLines(state, byCategory, period);

  return {
    period,
    team: { ...teamStanding(whole, [...members, unassigned], totals), routines: totals },
    members,
    leavers,
    unassigned,
    categories: categories.filter(({ total }) => total > 0),
    deadlines: categories.filter(({ dueDate }) => dueDate).sort(byDueDate),
    routines,
    usesSizes,
    forecast,
  };
}

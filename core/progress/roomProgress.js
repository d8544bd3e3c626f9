import { daysBetween } from '../dates.js';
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

/** Each to-do with its day numbers, worked out once for all the lines that it counts in. */
function workIn(state, period) {
  const { startDate, timeZone, todayIndex } = period;
  const dayOf = dayNumbering(period);
  return state.todos.map((todo) => {
    const addedDay = dayOf(todo.createdAt);
    return {
      todo,
      addedDay,
      firstDay: todo.assignedAt > todo.createdAt ? dayOf(todo.assignedAt) : addedDay,
      dueDay: daysBetween(startDate, dueDayOf(state, todo, timeZone)),
      // A teammate's clock may run ahead of this device's.
      doneDay: isDone(todo) ? Math.min(dayOf(todo.doneAt), todayIndex) : null,
    };
  });
}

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

function categoryLines(state, work, period) {
  const byCategory = gather(work, ({ todo }) => todo.categoryId);
  const lineIds = [...membersOf(state).map(({ id }) => id), null];
  return sortCategories(state.categories).map((category) => {
    const own = byCategory.get(category.id) ?? [];
    const open = own.filter(({ doneDay }) => doneDay === null);
    const holders = new Set(open.map(({ todo }) => todo.assigneeId));
    return {
      ...category,
      ...standingOf(tallyOf(own, period), period),
      holderIds: lineIds.filter((id) => holders.has(id)),
    };
  });
}

/** Every figure of a room at `now`. For `calendar`, see periodOf. */
export function roomProgress(state, now, calendar) {
  const period = periodOf(state.room, now, calendar);
  const work = workIn(state, period);
  const byOwner = gather(work, ({ todo }) => ownerOf(todo));
  const whole = tallyOf(work.map(asTheRoomSawIt), period);
  const { routines, byMember, totals } = routineProgress(state, now, period);

  const members = membersOf(state).map((member) => {
    const own = byOwner.get(member.id) ?? [];
    const kept = byMember.get(member.id);
    const standing = memberStanding(
      { ...member, routines: kept },
      tallyOf(own, period),
      own,
      period,
    );
    const presence = presenceOf(member, standing.awaited > 0 || kept.isAwaited, period, now);
    return { ...member, ...standing, ...presence, routines: kept };
  });
  const leavers = [...byOwner]
    .filter(([id]) => id && !isMember(state, id))
    .map(([id, own]) => ({
      id,
      displayName: nameOf(state, id),
      left: true,
      ...standingOf(tallyOf(own, period), period),
    }));
  const unassigned = unassignedStanding(tallyOf(byOwner.get(null) ?? [], period), whole, period);
  const categories = categoryLines(state, work, period);

  return {
    period,
    team: { ...teamStanding(whole, [...members, unassigned], totals), routines: totals },
    members,
    leavers,
    unassigned,
    categories: categories.filter(({ total }) => total > 0),
    deadlines: categories.filter(({ dueDate }) => dueDate).sort(byDueDate),
    routines,
    usesSizes: state.todos.some(({ size }) => size),
    forecast: forecastOf(work, period),
  };
}

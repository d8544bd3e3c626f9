import { isMember, membersOf, nameOf, sortCategories } from '../roomState.js';
import { routineProgress } from '../routines/routineProgress.js';
import { countWork } from './countWork.js';
import { periodOf } from './period.js';
import { presenceOf } from './presence.js';
import { memberStanding, standingOf, teamStanding, unassignedStanding } from './standing.js';
import { emptyTally } from './tally.js';
import { byDueDate } from './todoFacts.js';

const NO_WORK = { work: [], tally: emptyTally(), holders: new Set() };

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
  const { byOwner, byCategory, whole, usesSizes, findForecast } = countWork(state, period, now);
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
    // It reads every to-do, and a tick's own frame does not show it.
    get forecast() {
      return findForecast();
    },
  };
}

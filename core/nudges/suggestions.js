// Whom a nudge would help most, and why. Of all nudges and promises, only the asker's own count.
import { dueLabel } from '../dateLabels.js';
import { addDays, shortDate } from '../dates.js';
import { gather } from '../lists.js';
import { dueDayOf, soonestFirst } from '../progress/dueDay.js';
import { hoursLabel, totalHours } from '../progress/sizes.js';
import { silenceLabel } from '../progress/standingWords.js';
import { SOON_DAYS } from '../progress/tally.js';
import { isDone } from '../progress/todoFacts.js';
import { byId } from '../roomState.js';
import { todayFor } from '../routines/attendance.js';
import { routineRiskReason } from '../routines/routineWords.js';
import { plural } from '../text.js';
import { quoted } from './nudgeWords.js';
import { openPromises } from './promises.js';
import { hoursAfter, isWaiting, LATELY_HOURS, UNANSWERED_HOURS } from './rules.js';
import { subjectFor } from './theRest.js';

const UNANSWERED_BEFORE_REPLAN = 2;

// The weightiest first. Each gives nothing, or { weight, why } and the `todoId` or `routineId`.
const STAKES = {
  promise({ promises, todos, today }) {
    const todo = todos.find(({ id }) => promises.some((each) => each.promiseTodoId === id));
    if (!todo) return null;
    const { by } = promises.find((each) => each.promiseTodoId === todo.id);
    const why = `Promised you ${quoted(todo.title)} by ${shortDate(by, today)}.`;
    return { weight: totalHours([todo]), todoId: todo.id, why };
  },

  overdue({ state, todos, today, usesSizes }) {
    const late = todos.filter((todo) => dueDayOf(state, todo) < today);
    if (late.length === 0) return null;
    const [first] = late;
    const weight = totalHours(late);
    const what =
      late.length === 1
        ? `${quoted(first.title)} is ${dueLabel(dueDayOf(state, first), today)}`
        : `${plural(late.length, 'to-do')} are overdue`;
    const size = usesSizes ? `, about ${hoursLabel(weight)} of work` : '';
    return { weight, todoId: first.id, why: `${what}${size}.` };
  },

  deadline({ state, todos, today }) {
    const lastDay = addDays(today, SOON_DAYS);
    const soon = todos.filter((todo) => dueDayOf(state, todo) <= lastDay);
    if (soon.length === 0) return null;
    const [first] = soon;
    const due = dueLabel(dueDayOf(state, first), today).replace('Due', 'due');
    return { weight: totalHours(soon), todoId: first.id, why: `${quoted(first.title)} is ${due}.` };
  },

  routine({ state, member, now, today }) {
    const line = member.routines.atRisk;
    if (!line) return null;
    // On a day that it asks nothing of them, the nudge names no routine.
    const { routineId } =
      subjectFor(state, member.id, { routineId: line.routineId }, { now, today }) ?? {};
    return { weight: line.missedInARow, routineId, why: routineRiskReason(line) };
  },

  silence: ({ member, todos }) =>
    member.quiet && { weight: member.quietDays, todoId: todos[0]?.id },
};
const KINDS = Object.keys(STAKES);

/** The weightiest stake, with the `weights` of all, so that the lesser ones settle a tie. */
function stakeOf(facts) {
  const stakes = KINDS.map((kind) => STAKES[kind](facts));
  const first = stakes.findIndex(Boolean);
  const weights = stakes.map((stake) => (stake ? stake.weight : -1));
  return first < 0 ? null : { kind: KINDS[first], ...stakes[first], weights };
}

const mostAtStakeFirst = (a, b) =>
  a.weights.reduce((order, weight, index) => order || b.weights[index] - weight, 0);

/** How many of `sent`, counting back from the newest to the last reply, still have no answer. */
function countUnanswered(sent, state, now) {
  const since = hoursAfter(now, -UNANSWERED_HOURS);
  const afterLastReply = sent.slice(sent.findLastIndex(({ reply }) => reply) + 1);
  return afterLastReply.filter((nudge) => nudge.createdAt > since && isWaiting(nudge, state))
    .length;
}

const isSlipping = ({ away, quiet, status }) =>
  !away && (quiet || status === 'behind' || status === 'atRisk');

/**
 * { member, kind, why, todoId?, routineId?, wantsReplan } for each teammate worth a nudge from
 * `userId`, the most at stake first. `nudges` is oldest first, and `progress` from roomProgress.
 */
export function suggestNudges(userId, nudges, state, progress, now) {
  const { members, period, usesSizes } = progress;
  const slipping = members.filter((member) => member.id !== userId && isSlipping(member));
  if (slipping.length === 0 || period.today > state.room.endDate) return [];

  const mine = nudges.filter(({ fromId }) => fromId === userId);
  const lately = hoursAfter(now, -LATELY_HOURS);
  // Whoever has asked for help with a to-do needs a hand with it, not a nudge.
  const open = state.todos.filter((todo) => !isDone(todo) && !todo.needsHelp);
  const openOf = gather(open, (todo) => todo.assigneeId);

  function suggestionFor(member) {
    const sent = mine.filter(({ toId }) => toId === member.id);
    if (sent.some((nudge) => (nudge.repliedAt ?? nudge.createdAt) > lately)) return [];
    const promises = openPromises(sent, state);
    const theirToday = todayFor(byId(state.people).get(member.id), now, period.today);
    if (promises.some(({ by }) => by >= theirToday)) return [];

    const todos = soonestFirst(state, openOf.get(member.id) ?? []);
    // What is overdue here can still be due today where they are.
    const isLateOnlyHere =
      theirToday < period.today &&
      member.overdue > 0 &&
      todos.every((todo) => dueDayOf(state, todo) >= theirToday);
    if (isLateOnlyHere) return [];
    const stake = stakeOf({ state, member, todos, promises, usesSizes, now, today: period.today });
    if (!stake) return [];
    const sentHere = sent.filter(({ roomId }) => roomId === state.room.id);
    const wantsReplan = countUnanswered(sentHere, state, now) >= UNANSWERED_BEFORE_REPLAN;
    // Nobody can take over a routine, or a copy of an Everyone to-do.
    if (wantsReplan && todos.every(({ groupId }) => groupId)) return [];
    return {
      ...stake,
      member,
      why: [stake.why, member.quiet && `${silenceLabel(member)}.`].filter(Boolean).join(' '),
      wantsReplan,
    };
  }

  return slipping.flatMap(suggestionFor).sort(mostAtStakeFirst);
}

import { groupKeyOf } from '../copies.js';
import { dateOf, longDate, shortDate } from '../dates.js';
import { gather } from '../lists.js';
import { byId, nameOf } from '../roomState.js';
import { hasOnlyRoutines } from '../routines/routineProgress.js';
import { keptLabel, routinesLabel } from '../routines/routineWords.js';
import { forecastSentence } from '../progress/forecastWords.js';
import { percentLabel } from '../progress/percent.js';
import { doneLabel } from '../progress/standingWords.js';
import { byDueDate, creditedTo, isDone } from '../progress/todoFacts.js';

// Keeps the text within what a messenger takes in one message, in all but the largest rooms.
const TITLES_PER_LIST = 30;

const rateOf = (line) => `${doneLabel(line)} (${percentLabel(line.percent)})`;

function doneLists(state, { members, leavers, routines, period }) {
  const byDoneAt = (a, b) => Date.parse(a.doneAt) - Date.parse(b.doneAt);
  const done = state.todos.filter(isDone).sort(byDoneAt);
  const everyone = [...members, ...state.people].map(({ id }) => [id, []]);
  const lists = gather(done, creditedTo, new Map(everyone));

  function asItem(todo) {
    const ticker =
      todo.doneBy === creditedTo(todo) ? '' : `, ticked by ${nameOf(state, todo.doneBy)}`;
    const note = shortDate(dateOf(todo.doneAt), period.today) + ticker;
    return { id: todo.id, title: todo.title, note };
  }
  return [...lists].map(([userId, todos]) => {
    const line = [...members, ...leavers].find(({ id }) => id === userId);
    const kept = routines.flatMap(({ id, routine, people }) =>
      people
        .filter((each) => each.id === userId)
        .map((each) => ({ id, title: routine.title, note: keptLabel(each), mark: '↻' })),
    );
    const leftAt = byId(state.people).get(userId)?.leftAt;
    const detail = [
      line?.total > 0 ? rateOf(line) : line?.routines?.due > 0 && keptLabel(line.routines),
      leftAt && `left ${shortDate(dateOf(leftAt), period.today)}`,
    ].filter(Boolean);
    return {
      userId,
      name: nameOf(state, userId),
      detail: detail.join(' · ') || 'nothing assigned',
      items: [...kept, ...todos.map(asItem)],
    };
  });
}

/** An Everyone to-do stands once, with those who have yet to do it. */
function openList(state) {
  const open = state.todos.filter((todo) => !isDone(todo)).sort(byDueDate);
  const holderOf = ({ assigneeId }) => (assigneeId ? nameOf(state, assigneeId) : 'unassigned');
  const items = [...gather(open, groupKeyOf)].map(([id, copies]) => ({
    id,
    title: copies[0].title,
    note: copies.map(holderOf).join(', '),
  }));
  return open.length > 0 ? { name: 'Still open', detail: String(open.length), items } : null;
}

/**
 * Who did what: a list ({ name, detail, items }) for each of the `people`, and one of what is still
 * `open`, or null. People who left stay in it, with the credit for what they did.
 */
export function summaryOf(state, progress) {
  const { period, team } = progress;
  return {
    title: `${state.room.name}: ${state.room.goal}`,
    dates: `${longDate(period.startDate, period.today)} to ${longDate(period.endDate, period.today)}`,
    outcome: [
      !hasOnlyRoutines(progress) && `${rateOf(team)}. ${forecastSentence(progress)}.`,
      progress.routines.length > 0 && `${routinesLabel(team.routines)}.`,
    ]
      .filter(Boolean)
      .join(' '),
    people: doneLists(state, progress),
    open: openList(state),
  };
}

function listText({ name, detail, record, items }, mark) {
  const more = items.length - TITLES_PER_LIST;
  return [
    `${name}: ${detail}`,
    ...(record ? [record] : []),
    ...items
      .slice(0, TITLES_PER_LIST)
      .map((item) => `${item.mark ?? mark} ${item.title} (${item.note})`),
    ...(more > 0 ? [`… and ${more} more`] : []),
  ].join('\n');
}

/** A summary as plain text to share. A person's list may have a `record`, from recordLabel. */
export function summaryText({ title, dates, outcome, people, open }) {
  return [
    [title, dates, outcome].join('\n'),
    ...people.map((list) => listText(list, '✓')),
    ...(open ? [listText(open, '○')] : []),
  ].join('\n\n');
}

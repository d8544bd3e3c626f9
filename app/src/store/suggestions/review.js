// What a plan under review shows, and what saving it would add.
import { EVERYONE } from '../../../../core/schemas/todo.js';
import { plural } from '../../../../core/text.js';
import { withDates } from './dates.js';
import { isSameName } from './plan.js';

const soonestDay = ({ dueDate, dateChoices }) => dueDate ?? Object.values(dateChoices).sort()[0];

/** A deadline is ticked along with its to-dos, unless that would move one that the room has. */
function reviewDeadline(deadline, items, categories) {
  const { name, dueDate, choice } = deadline;
  const category = categories.find((each) => isSameName(each.name, name));
  const moves = category?.dueDate && category.dueDate !== dueDate ? category : undefined;
  const follows = !moves && items.some((item) => item.ticked && item.category === name);
  return { ...deadline, moves, ticked: Boolean(dueDate) && (choice ?? follows) };
}

/**
 * { items, deadlines, basis } as they stand, for a period's `span` and a room's `categories`. An edit
 * starts from an item's `stored`, so that what is worked out here does not pass for a person's choice.
 */
export function reviewOf(plan, { span, firstDay, categories }) {
  const deadlines = plan.deadlines
    .map((deadline) => reviewDeadline(deadline, plan.items, categories))
    .sort((a, b) => soonestDay(a).localeCompare(soonestDay(b)));
  const dateInForce = ({ dueDate, moves, ticked }) => (moves && !ticked ? moves.dueDate : dueDate);
  const dates = Object.fromEntries(deadlines.map((each) => [each.key, dateInForce(each)]));
  const basis = { span, firstDay, dates };
  const items = withDates(plan.items, deadlines, basis).map((item, at) => ({
    ...item,
    size: (plan.keepsSizes && item.size === undefined ? item.offer.size : item.size) ?? null,
    stored: plan.items[at],
  }));
  return { items, deadlines, basis };
}

/** [{ name, deadline?, items }]: deadlines soonest first, and each stage where it was written. */
export function groupsOf({ items, deadlines }) {
  const names = deadlines.map(({ name }) => name);
  items.forEach(({ category, round }, at) => {
    if (names.includes(category)) return;
    const next = items
      .slice(at)
      .find((later) => later.round === round && deadlines.some((d) => d.name === later.category));
    names.splice(next ? names.indexOf(next.category) : names.length, 0, category);
  });
  return names.map((name) => ({
    name,
    deadline: deadlines.find((deadline) => deadline.name === name),
    items: items.filter(({ category }) => category === name),
  }));
}

/** The last deadline that has a date and was not turned down. */
export const lastDeadline = (deadlines) =>
  deadlines.filter(({ dueDate, choice }) => dueDate && choice !== false).at(-1);

/** The ticked items that one person does, and so can be dealt out. */
export const itemsToShare = (items) =>
  items.filter(({ ticked, everyone, repeat }) => ticked && !everyone && !repeat);

/**
 * Who gets an item. `share` is whom the whole plan goes to, or a Map of takers by key. A routine
 * that is not given to one person is everyone's.
 */
export function takerOf({ key, everyone, repeat }, share) {
  const taker = share instanceof Map ? share.get(key) : share;
  if (repeat) return taker ?? EVERYONE;
  return everyone ? EVERYONE : (taker ?? null);
}

/** What the ticks add: { todos, deadlines, routines }. */
export function keptOf({ items, deadlines }, share) {
  const ticked = items.filter((item) => item.ticked);
  const asTodo = (item) => ({
    category: item.category,
    title: item.title,
    dueDate: item.dueDate,
    size: item.size,
    source: item.source,
    assigneeId: takerOf(item, share),
  });
  function asRoutine(item) {
    const taker = takerOf(item, share);
    return { title: item.title, ...item.repeat, memberIds: taker === EVERYONE ? null : [taker] };
  }
  return {
    todos: ticked.filter(({ repeat }) => !repeat).map(asTodo),
    deadlines: deadlines.filter((each) => each.ticked),
    routines: ticked.filter(({ repeat }) => repeat).map(asRoutine),
  };
}

export const NOTHING_KEPT = { todos: [], deadlines: [], routines: [] };

/** "3 to-dos, 2 deadlines and 1 routine", or '' for nothing. */
export function keptLabel({ todos, deadlines, routines }) {
  const counts = Object.entries({ 'to-do': todos, deadline: deadlines, routine: routines })
    .filter(([, list]) => list.length > 0)
    .map(([noun, list]) => plural(list.length, noun));
  return [counts.slice(0, -1).join(', '), counts.at(-1)].filter(Boolean).join(' and ');
}

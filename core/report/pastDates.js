// The dates that were in force at a moment, found by walking the history back from today's.
import { gather } from '../lists.js';
import { dueDayUnder } from '../progress/dueDay.js';
import { byId } from '../roomState.js';

const NONE = [];

/** `lines` are one field's changes, oldest first. A change counts from its own instant. */
function valueAt(lines = NONE, instant, current) {
  let [low, high] = [0, lines.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (lines[middle].at > instant) high = middle;
    else low = middle + 1;
  }
  return low < lines.length ? lines[low].from : current;
}

/** Each function takes an instant; '' gives the first date that history knows of. */
export function pastDates(state, lines, timeZone) {
  const changesOf = (name) =>
    gather(
      lines.filter(({ field }) => field === name),
      ({ todoId, categoryId }) => todoId ?? categoryId,
    );
  const [dates, categories, ends] = ['dueDate', 'categoryId', 'endDate'].map(changesOf);

  const endAt = (instant) => valueAt(ends.get(null), instant, state.room.endDate);
  const deadlineAt = (id, instant) =>
    valueAt(dates.get(id), instant, byId(state.categories).get(id)?.dueDate ?? null);

  function dueDayAt(todo, instant, categoryId) {
    const dueDate = valueAt(dates.get(todo.id), instant, todo.dueDate);
    const category = categoryId ?? valueAt(categories.get(todo.id), instant, todo.categoryId);
    const limits = { endDate: endAt(instant), deadline: deadlineAt(category, instant) };
    return dueDayUnder(limits, { ...todo, dueDate }, timeZone);
  }

  /** The first date that a to-do or a category was given, or null. */
  function firstDateOf({ id, dueDate }) {
    const [first] = dates.get(id) ?? NONE;
    return first ? (first.from ?? first.to) : (dueDate ?? null);
  }

  return { endAt, dueDayAt, firstDateOf };
}

// A deadline is a category's line in roomProgress: { name, dueDate, done, total, open, holderIds }.
import { countAsSeen } from '../copies.js';
import { dDayLabel, dueLabel } from '../dateLabels.js';
import { shortDate } from '../dates.js';
import { nameOf } from '../roomState.js';
import { plural } from '../text.js';
import { countLabel } from './standingWords.js';
import { isDone } from './todoFacts.js';

const NAMES_SHOWN = 3;

export const isMissed = ({ dueDate, open }, today) => dueDate < today && open > 0;

/** The soonest deadline that is still to be met; with none ahead, the latest that was missed. */
export function nextDeadline({ deadlines, period: { today } }) {
  return (
    deadlines.find(({ dueDate, status }) => dueDate >= today && status !== 'done') ??
    deadlines.findLast((deadline) => isMissed(deadline, today)) ??
    null
  );
}

/** "D-5", "2 days overdue", or its date once there is nothing to count down to. */
export function countdownLabel(deadline, today) {
  const { dueDate, open, total } = deadline;
  if (isMissed(deadline, today)) return dueLabel(dueDate, today);
  const isSettled = dueDate < today || (total > 0 && open === 0);
  return isSettled ? shortDate(dueDate, today) : dDayLabel(dueDate, today);
}

/** "Proposal · D-5 · 3 of 7". */
export const deadlineLabel = (deadline, today) =>
  [deadline.name, countdownLabel(deadline, today), deadline.total > 0 && countLabel(deadline)]
    .filter(Boolean)
    .join(' · ');

/** Who still has work in it: "Open: you, Ben, 2 others, unassigned". */
export function holdersLabel(state, { total, holderIds }, myId) {
  if (holderIds.length === 0) return total > 0 ? 'All done' : 'No to-dos yet';
  const names = [
    ...(holderIds.includes(myId) ? ['you'] : []),
    ...holderIds.filter((id) => id && id !== myId).map((id) => nameOf(state, id)),
  ];
  const others = names.length - NAMES_SHOWN;
  const shown = others > 1 ? [...names.slice(0, NAMES_SHOWN), `${others} others`] : names;
  return `Open: ${[...shown, ...(holderIds.includes(null) ? ['unassigned'] : [])].join(', ')}`;
}

/** What to say on saving a category's deadline, where it overrules other dates or is overruled. */
export function deadlineNote({ room, todos }, { id, dueDate }, today) {
  if (dueDate > room.endDate) {
    return `That is after the room’s end, so its to-dos count as due on ${shortDate(room.endDate, today)}.`;
  }
  const later = todos.filter(
    (todo) => todo.categoryId === id && todo.dueDate > dueDate && !isDone(todo),
  );
  const count = countAsSeen(later);
  return count > 0 ? `That brings ${plural(count, 'to-do')} forward from a later date.` : null;
}

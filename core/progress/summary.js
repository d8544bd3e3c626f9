import { dateOf, longDate, shortDate } from '../dates.js';
import { nameOf } from '../roomState.js';
import { forecastSentence } from './forecastWords.js';
import { percentLabel } from './percent.js';
import { countLabel } from './standingWords.js';
import { byDueDate, creditedTo, isDone } from './todoFacts.js';

// Keeps the text within what a messenger takes in one message, in all but the largest rooms.
const TITLES_PER_LIST = 30;

const rateOf = (line) => `${countLabel(line)} done (${percentLabel(line.percent)})`;

function section(heading, items, lineOf) {
  const more = items.length - TITLES_PER_LIST;
  const lines = items.slice(0, TITLES_PER_LIST).map(lineOf);
  return [heading, ...lines, ...(more > 0 ? [`… and ${more} more`] : [])].join('\n');
}

/** A list for each to-do, in which the copies of an Everyone to-do stand together. */
function withCopies(todos) {
  const lists = new Map();
  for (const todo of todos) {
    const key = todo.groupId ?? todo.id;
    lists.set(key, [...(lists.get(key) ?? []), todo]);
  }
  return [...lists.values()];
}

/** Who did what, as plain text to share. People who left keep the credit for what they did. */
export function summaryText(state, progress) {
  const { room, todos } = state;
  const { period, team, members } = progress;
  const lines = new Map(members.map((member) => [member.id, member]));

  const doneBy = new Map(members.map(({ id }) => [id, []]));
  const done = todos.filter(isDone).sort((a, b) => Date.parse(a.doneAt) - Date.parse(b.doneAt));
  for (const todo of done) {
    const userId = creditedTo(todo);
    if (!doneBy.has(userId)) doneBy.set(userId, []);
    doneBy.get(userId).push(todo);
  }

  function headingOf(userId, count) {
    const line = lines.get(userId);
    const name = nameOf(state, userId);
    if (line?.total > 0) return `${name}: ${rateOf(line)}`;
    return count > 0 ? `${name}: ${count} done` : `${name}: nothing assigned`;
  }
  function doneLine(todo) {
    const ticker =
      todo.doneBy === creditedTo(todo) ? '' : `, ticked by ${nameOf(state, todo.doneBy)}`;
    return `✓ ${todo.title} (${shortDate(dateOf(todo.doneAt), period.today)}${ticker})`;
  }
  function openLine(copies) {
    const names = copies.map(({ assigneeId: id }) => (id ? nameOf(state, id) : 'unassigned'));
    return `○ ${copies[0].title} (${names.join(', ')})`;
  }

  const open = todos.filter((todo) => !isDone(todo)).sort(byDueDate);
  return [
    [
      `${room.name}: ${room.goal}`,
      `${longDate(room.startDate, period.today)} to ${longDate(room.endDate, period.today)}`,
      team.total > 0 ? `${rateOf(team)}. ${forecastSentence(progress)}.` : 'No to-dos yet.',
    ].join('\n'),
    ...[...doneBy].map(([id, theirs]) => section(headingOf(id, theirs.length), theirs, doneLine)),
    ...(open.length > 0 ? [section(`Still open: ${open.length}`, withCopies(open), openLine)] : []),
  ].join('\n\n');
}

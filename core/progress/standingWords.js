import { timeAgo } from '../dateLabels.js';
import { shortDate } from '../dates.js';
import { plural } from '../text.js';

const STATUS_LABELS = { nothing: 'Nothing assigned', done: 'All done', onTrack: 'On track' };

export const statusLabel = ({ status, behindBy }) =>
  status === 'behind' ? `Behind by ${behindBy}` : STATUS_LABELS[status];

export const countLabel = ({ done, total }) => `${done} of ${total}`;

export const doneLabel = (line) => `${countLabel(line)} done`;

export const awayLabel = ({ awayUntil }, today) => `Away until ${shortDate(awayUntil, today)}`;

const silenceLabel = ({ quietDays }) => `No activity for ${plural(quietDays, 'day')}`;

export const activeLabel = (member, now) =>
  member.quiet ? silenceLabel(member) : `Active ${timeAgo(member.lastActiveAt, now)}`;

/** How many could use a hand: "2 behind · 1 quiet". Empty when nobody could. */
export function attentionLabel(members) {
  const counts = {
    behind: members.filter(({ status }) => status === 'behind').length,
    quiet: members.filter(({ quiet }) => quiet).length,
    'asking for help': members.filter(({ needsHelp }) => needsHelp > 0).length,
  };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([what, count]) => `${count} ${what}`)
    .join(' · ');
}

/** Why a quiet member might welcome a nudge: "No activity for 4 days, 2 overdue". */
export const quietReason = (member) =>
  silenceLabel(member) + (member.overdue > 0 ? `, ${member.overdue} overdue` : '');

/** One sentence on how a line came by its status. */
export function statusReason(line, period) {
  const { status, total, done, overdue, behindBy, aheadBy } = line;
  if (status === 'nothing') return 'There is nothing to measure until a to-do is assigned.';
  if (status === 'done') return total === 1 ? 'The one to-do is done.' : `All ${total} are done.`;
  if (!line.id && status === 'onTrack') return 'Open work that nobody has taken yet.';
  if (period.phase === 'before') return 'Nothing is expected before the start date.';
  if (status === 'onTrack') {
    return aheadBy > 0
      ? `Nothing is overdue, and ${plural(aheadBy, 'to-do')} got done ahead of time.`
      : 'Nothing is overdue, and the work is keeping up with the time gone.';
  }
  if (behindBy === overdue) {
    return overdue === 1
      ? '1 to-do is past its due date.'
      : `${overdue} to-dos are past their due dates.`;
  }
  const shortfall = `An even pace would have ${done + behindBy} done by now, and the count is ${done}.`;
  return overdue > 0 ? `${shortfall} ${overdue} overdue.` : shortfall;
}

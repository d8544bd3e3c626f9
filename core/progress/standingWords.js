import { timeAgo } from '../dateLabels.js';
import { shortDate } from '../dates.js';
import { routineRiskReason, routinesLabel } from '../routines/routineWords.js';
import { plural } from '../text.js';
import { HOURS_A_DAY, hoursLabel } from './sizes.js';

export const STATUS_NAMES = {
  nothing: 'Nothing assigned',
  onTrack: 'On track',
  atRisk: 'At risk',
  behind: 'Behind',
  done: 'All done',
};

const ROUTINES_ENDED = 'Routines ended';

export function statusLabel({ status, behindBy, routines }) {
  if (status === 'nothing' && routines?.due > 0) return ROUTINES_ENDED;
  return status === 'behind' ? `Behind by ${behindBy}` : STATUS_NAMES[status];
}

export const countLabel = ({ done, total }) => `${done} of ${total}`;

export const doneLabel = (line) => `${countLabel(line)} done`;

export const hoursDoneLabel = ({ hoursDone, hours }) => `${hoursDone} of ${hoursLabel(hours)}`;

/** Open work: in hours where the room uses sizes, and otherwise a count. */
export const loadLabel = ({ open, hoursOpen }, { usesSizes }) =>
  usesSizes ? hoursLabel(hoursOpen) : String(open);

export const awayLabel = ({ awayUntil }, today) => `Away until ${shortDate(awayUntil, today)}`;

export const silenceLabel = ({ quietDays }) => `No activity for ${plural(quietDays, 'day')}`;

export const activeLabel = (member, now) =>
  member.quiet ? silenceLabel(member) : `Active ${timeAgo(member.lastActiveAt, now)}`;

const peopleLabel = (count) => (count === 1 ? '1 person' : `${count} people`);

const listed = (counts) =>
  Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([what, count]) => `${count} ${what}`);

/** What the room's standing leaves unsaid: "1 quiet · 1 asking for help". May be empty. */
export const attentionLabel = (members) =>
  listed({
    quiet: members.filter(({ quiet }) => quiet).length,
    'asking for help': members.filter(({ needsHelp }) => needsHelp > 0).length,
  }).join(' · ');

function behindFacts({ team, members, unassigned }) {
  const people = members.filter(({ status }) => status === 'behind').length;
  const who = [people > 0 && peopleLabel(people), unassigned.behindBy > 0 && 'unassigned work'];
  return [
    ...listed({ overdue: team.overdue, 'short of the plan': team.behindBy - team.overdue }),
    who.filter(Boolean).join(' and '),
  ].join(' · ');
}

function riskFacts({ members }) {
  return Object.entries({
    notStarted: 'yet to start',
    overloaded: 'with too much due',
    routine: 'slipping on a routine',
  })
    .map(([kind, words]) => [members.filter(({ risk }) => risk === kind).length, words])
    .filter(([count]) => count > 0)
    .map(([count, words]) => `${peopleLabel(count)} ${words}`)
    .join(' · ');
}

/** The room's standing, wherever it shows: { title: 'Behind', facts: '3 overdue · 2 people' }. */
export function roomStanding(progress) {
  const { period, team } = progress;
  const kept = team.routines.due > 0 ? routinesLabel(team.routines) : '';
  if (team.status === 'nothing') return { title: kept ? ROUTINES_ENDED : 'No to-dos', facts: kept };
  if (team.status === 'done') return { title: STATUS_NAMES.done, facts: 'Nothing is open' };
  if (period.phase === 'before') {
    return { title: 'Not started', facts: `Starts ${shortDate(period.startDate, period.today)}` };
  }
  const onTrack = () => (team.open > 0 ? 'Nothing overdue' : kept || 'No day missed');
  const factsOf = { behind: behindFacts, atRisk: riskFacts, onTrack };
  return { title: STATUS_NAMES[team.status], facts: factsOf[team.status](progress) };
}

function riskReason({ risk, riskHours, riskDate, runningOut, away, routines }, { today }) {
  if (risk === 'routine') return routineRiskReason(routines.atRisk);
  if (risk === 'notStarted') {
    return `Nothing is done or started, and time is running out on ${plural(runningOut, 'to-do')}.`;
  }
  const when = riskDate === today ? 'today' : `by ${shortDate(riskDate, today)}`;
  const why = away ? 'with days away before then' : `which is over ${HOURS_A_DAY} hours a day`;
  return `About ${plural(riskHours, 'hour')} of work is due ${when}, ${why}.`;
}

function behindReason({ id, done, overdue, behindBy }) {
  if (behindBy === overdue) {
    return overdue === 1
      ? '1 to-do is past its due date.'
      : `${overdue} to-dos are past their due dates.`;
  }
  const shortfall = id
    ? `An even pace would have ${done + behindBy} done by now, and the count is ${done}.`
    : `At an even pace, the team would have done ${behindBy} of these by now.`;
  return overdue > 0 ? `${shortfall} ${overdue} overdue.` : shortfall;
}

/** One sentence on how a line came by its status. */
export function statusReason(line, period) {
  const { status, total, aheadBy } = line;
  if (line.left) return 'What they finished stays theirs.';
  if (status === 'nothing' && line.routines?.due > 0) return 'No routine is running any more.';
  if (status === 'nothing') return 'There is nothing to measure until a to-do is assigned.';
  if (status === 'done') return total === 1 ? 'The one to-do is done.' : `All ${total} are done.`;
  if (status === 'behind') return behindReason(line);
  if (status === 'atRisk') return riskReason(line, period);
  if (!line.id) return 'Open work that nobody has taken yet.';
  if (period.phase === 'before') return 'Nothing is expected before the start date.';
  if (line.open === 0) return 'No to-do is open, and no routine is slipping.';
  if (aheadBy > 0) {
    return `Nothing is overdue, and ${plural(aheadBy, 'to-do')} got done ahead of time.`;
  }
  return period.daysLeft > 1
    ? 'Nothing is overdue, and there is still time for the rest.'
    : 'Nothing is overdue, and the rest is due today.';
}

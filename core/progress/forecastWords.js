import { longDate, shortDate } from '../dates.js';
import { plural } from '../text.js';
import { DAYS_NEEDED, DONE_NEEDED } from './forecast.js';
import { targetPace } from './paceWords.js';

function timingLabel({ daysLate }) {
  if (daysLate === 0) return 'right on time';
  return `${plural(Math.abs(daysLate), 'day')} ${daysLate < 0 ? 'early' : 'late'}`;
}

/** The same for a badge, where "late" alone would read as if the end had passed. */
export function leadLabel({ daysLate }) {
  if (daysLate === 0) return 'On time';
  return `${plural(Math.abs(daysLate), 'day')} ${daysLate < 0 ? 'ahead' : 'behind'}`;
}

/** The one sentence that answers "will we finish in time?", as [lead-in, answer]. */
export function forecastParts({ forecast, period, team }) {
  const { kind, finish } = forecast;
  const finishing = (lead) =>
    finish.date === period.today
      ? [lead, `today, ${timingLabel(finish)}`]
      : [`${lead} on`, `${longDate(finish.date, period.today)}, ${timingLabel(finish)}`];
  if (kind === 'empty') return ['Add to-dos to see whether you will finish in time'];
  if (kind === 'finished') return finishing('You finished');

  const open = plural(team.open, 'to-do');
  if (period.phase === 'ended') return ['The end date has passed', `with ${open} open`];
  if (kind === 'dated') return finishing('At this pace you finish');
  const [count, often] = targetPace(forecast.paceNeeded);
  const pace = `${plural(count, 'to-do')} ${often}`;
  if (period.phase === 'before') {
    return [`You start on ${longDate(period.startDate, period.today)}.`, `Aim for ${pace}`];
  }
  const lead = kind === 'stalled' ? 'Work has slowed. To finish on time,' : 'To finish on time,';
  if (period.daysLeft === 1) return [lead, `do ${open} today`];
  return [
    lead,
    `do ${team.open === 1 ? `${open} by ${longDate(period.endDate, period.today)}` : pace}`,
  ];
}

export const forecastSentence = (progress) => forecastParts(progress).join(' ');

/** The forecast's range, or why there is no forecast yet. Null when there is nothing to add. */
export function rangeSentence({ forecast, period }) {
  const { kind, finish, earliest, latest } = forecast;
  if (kind === 'tooEarly' && period.phase !== 'ended' && period.days > DAYS_NEEDED) {
    return `A forecast appears once ${DAYS_NEEDED} days have gone and ${DONE_NEEDED} to-dos are done`;
  }
  if (kind !== 'dated') return null;
  if (period.phase === 'ended') {
    return `At this pace the rest takes until ${shortDate(finish.date, period.today)}`;
  }
  const from = shortDate(earliest.date, period.today);
  if (!latest) return `Likely ${from} or later`;
  return `Likely between ${from} and ${shortDate(latest.date, period.today)}`;
}

import { longDate } from '../dates.js';
import { hasOnlyRoutines } from '../routines/routineProgress.js';
import { plural } from '../text.js';
import { DAYS_NEEDED, DONE_NEEDED } from './forecast.js';
import { targetPace } from './paceWords.js';

function paceNeeded({ period, team }) {
  const open = plural(team.open, 'to-do');
  if (period.today === period.endDate) return `${open} today`;
  if (team.open === 1) return `${open} by ${longDate(period.endDate, period.today)}`;
  const [count, often] = targetPace(team.open / period.daysLeft);
  return `${plural(count, 'to-do')} ${often}`;
}

/** How much will be done by the end, or until that can be said, the pace that it all needs. */
export function forecastSentence(progress) {
  const { forecast, period, team } = progress;
  const on = (date) => longDate(date, period.today);
  if (hasOnlyRoutines(progress)) return 'Add to-dos to get a forecast';
  if (team.total === 0) return 'Add to-dos to see how the team stands';
  if (team.open === 0)
    return team.routines.running > 0 ? 'Every to-do is done' : 'Everything is done';
  if (period.phase === 'ended') {
    return `The end date has passed with ${plural(team.open, 'to-do')} open`;
  }
  if (period.phase === 'before') {
    return `You start on ${on(period.startDate)}. Aim for ${paceNeeded(progress)}`;
  }
  if (!forecast) return `To finish by the end, do ${paceNeeded(progress)}`;
  const share =
    forecast.likely === team.total ? 'most or all of the' : `about ${forecast.likely} of`;
  return `At this pace, ${share} ${team.total} by ${on(period.endDate)}`;
}

/** The forecast's band, or why there is no forecast yet. Null when there is nothing to add. */
export function rangeSentence({ forecast, period, team }) {
  if (team.open === 0 || period.phase === 'ended') return null;
  if (forecast) return `It could be anywhere from ${forecast.low} to ${forecast.high}`;
  if (period.days <= DAYS_NEEDED) return null;
  return `A forecast appears after ${DAYS_NEEDED} days of work and ${DONE_NEEDED} to-dos done`;
}

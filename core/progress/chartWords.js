import { addDays, longDate, shortDate, weekdayName } from '../dates.js';
import { plural } from '../text.js';
import { idealOn } from './burnUp.js';
import { forecastSentence, rangeSentence } from './forecastWords.js';
import { doneLabel } from './standingWords.js';

/** What the chart shows, for someone who cannot see it. */
export function chartInWords(progress) {
  const { period, team } = progress;
  const { startDate, endDate, today } = period;
  return [
    `Burn-up chart from ${longDate(startDate, today)} to ${longDate(endDate, today)}`,
    `${doneLabel(team)}, with ${period.daysGone} of ${plural(period.days, 'day')} gone`,
    forecastSentence(progress),
    rangeSentence(progress),
  ]
    .filter(Boolean)
    .join('. ');
}

function figuresOf(day, days, { period, team, forecast }) {
  const ideal = `ideal ${Math.round(idealOn(day, team.total, period))}`;
  if (days[day] && period.phase !== 'before') {
    const { done, scope, added } = days[day];
    const growth = day > 0 && added > 0 ? [`${added} added`] : [];
    return [doneLabel({ done, total: scope }), ideal, ...growth];
  }
  if (forecast.kind !== 'dated') return [`${ideal} of ${team.total}`];
  const share = Math.min(1, (day - period.todayIndex) / (forecast.finish.day - period.todayIndex));
  return [`forecast ${Math.round(team.done + team.open * share)} of ${team.total}`, ideal];
}

/** One day of the chart, past or to come. */
export function dayInWords(day, days, progress) {
  const { startDate, today } = progress.period;
  const date = addDays(startDate, day);
  return {
    title: date === today ? 'Today' : `${weekdayName(date)} ${shortDate(date, today)}`,
    figures: figuresOf(day, days, progress),
  };
}

export const growthSentence = ({ added, percentWithout }) =>
  `${plural(added, 'to-do')} added in the last 7 days. Without the extra work you would be at ${percentWithout}%.`;

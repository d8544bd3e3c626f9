import { addDays, longDate, shortDate, weekdayName } from '../dates.js';
import { plural } from '../text.js';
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

function figuresOf(day, { days, plan }, { period, team, forecast }) {
  const planned = `plan ${Math.round(plan[day] ?? team.total)}`;
  if (days[day] && period.phase !== 'before') {
    const { done, scope, added } = days[day];
    const growth = day > 0 && added > 0 ? [`${added} added`] : [];
    return [doneLabel({ done, total: scope }), planned, ...growth];
  }
  if (!forecast) return [`${planned} of ${team.total}`];
  const share = (day - period.todayIndex) / (period.daysLeft - 1);
  const done = Math.round(team.done + (forecast.likely - team.done) * share);
  return [`forecast ${done} of ${team.total}`, planned];
}

/** One day of the chart, past or to come. */
export function dayInWords(day, chart, progress) {
  const { startDate, today } = progress.period;
  const date = addDays(startDate, day);
  const due = progress.deadlines.filter(({ dueDate }) => dueDate === date);
  return {
    title: date === today ? 'Today' : `${weekdayName(date)} ${shortDate(date, today)}`,
    figures: [...figuresOf(day, chart, progress), ...due.map(({ name }) => `${name} due`)],
  };
}

export const growthSentence = ({ added, percentWithout }) =>
  `${plural(added, 'to-do')} added in the last 7 days. Without the extra work you would be at ${percentWithout}%.`;

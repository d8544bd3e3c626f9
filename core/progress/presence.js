import { addDays, daysBetween, HOUR_MS, startOfDate } from '../dates.js';
import { instantIn } from '../timeZones.js';

const QUIET_HOURS = 72;
const QUIET_HOURS_WHEN_SHORT_OF_TIME = 48;
const SHORT_ROOM_DAYS = 14;
const LAST_WEEK_DAYS = 7;

const timeOf = (instant) => new Date(instant).getTime();
const midnightOf = (date, { timeZone }) =>
  timeZone ? instantIn(timeZone, date, '00:00') : timeOf(startOfDate(date));

export const isAwayOn = ({ awayUntil }, date) => Boolean(awayUntil) && awayUntil >= date;

/** How many of the days from `from` to `to`, both included, a member is not away. */
export function daysThere(member, from, to) {
  const first = isAwayOn(member, from) ? addDays(member.awayUntil, 1) : from;
  return Math.max(0, daysBetween(first, to) + 1);
}

function quietAfterHours({ days, daysLeft }) {
  const shortOfTime = days <= SHORT_ROOM_DAYS || daysLeft <= LAST_WEEK_DAYS;
  return shortOfTime ? QUIET_HOURS_WHEN_SHORT_OF_TIME : QUIET_HOURS;
}

/**
 * Whether a member is away or quiet, and for how many whole days a quiet one has been silent. Only
 * their silence since `awaitedSince` can make them quiet, and none does while that is null or once
 * the room has ended.
 */
export function presenceOf(member, awaitedSince, period, now) {
  const silentSince = Math.max(
    timeOf(member.joinedAt),
    timeOf(member.lastActiveAt ?? member.joinedAt),
    midnightOf(period.startDate, period),
    member.awayUntil ? midnightOf(addDays(member.awayUntil, 1), period) : 0,
  );
  const hoursSince = (time) => (timeOf(now) - time) / HOUR_MS;
  const quiet =
    period.phase !== 'ended' &&
    awaitedSince !== null &&
    hoursSince(Math.max(silentSince, timeOf(awaitedSince))) >= quietAfterHours(period);
  return {
    away: isAwayOn(member, period.today),
    quiet,
    quietDays: quiet ? Math.floor(hoursSince(silentSince) / 24) : 0,
  };
}

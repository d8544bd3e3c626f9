import { joinTime, splitTime } from '../../ui/pickers/clockTime.js';

const LAST_MINUTE = 24 * 60 - 1;
const USUAL_MINUTES = 60;

function minutesOf(time) {
  const [hour, minute] = splitTime(time);
  return hour * 60 + minute;
}

export const END_OF_DAY = '23:59';

/** An end in the small hours, after a later start, was meant for the next day. */
export const runsPastMidnight = ({ startTime, endTime }) =>
  endTime < '06:00' && endTime < startTime && startTime < END_OF_DAY;

/** Where the end goes when the start moves: the event keeps its length, within the day. */
export function endAfterMove({ startTime, endTime }, newStart) {
  const length = minutesOf(endTime) - minutesOf(startTime);
  const end = Math.min(minutesOf(newStart) + (length > 0 ? length : USUAL_MINUTES), LAST_MINUTE);
  return joinTime(Math.floor(end / 60), end % 60);
}

import { joinTime, splitTime } from '../../ui/pickers/clockTime.js';

const LAST_MINUTE = 24 * 60 - 1;
const USUAL_MINUTES = 60;

function minutesOf(time) {
  const [hour, minute] = splitTime(time);
  return hour * 60 + minute;
}

export const timeLabel = ({ allDay, startTime, endTime }) =>
  allDay ? 'All day' : `${startTime}–${endTime}`;

/** Where the end goes when the start moves: the event keeps its length, within the day. */
export function endAfterMove({ startTime, endTime }, newStart) {
  const length = minutesOf(endTime) - minutesOf(startTime);
  const end = Math.min(minutesOf(newStart) + (length > 0 ? length : USUAL_MINUTES), LAST_MINUTE);
  return joinTime(Math.floor(end / 60), end % 60);
}

const LAST_MINUTE = 24 * 60 - 1;
const USUAL_MINUTES = 60;

const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const twoDigits = (number) => String(number).padStart(2, '0');

export const timeLabel = ({ allDay, startTime, endTime }) =>
  allDay ? 'All day' : `${startTime}–${endTime}`;

/** Where the end goes when the start moves: the event keeps its length, within the day. */
export function endAfterMove({ startTime, endTime }, newStart) {
  const length = minutesOf(endTime) - minutesOf(startTime);
  const end = Math.min(minutesOf(newStart) + (length > 0 ? length : USUAL_MINUTES), LAST_MINUTE);
  return `${twoDigits(Math.floor(end / 60))}:${twoDigits(end % 60)}`;
}

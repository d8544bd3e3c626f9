import { addDays } from '../dates.js';
import { IDEMPOTENCY_KEY_DAYS } from '../limits.js';
import { byId } from '../roomState.js';
import { todayFor } from '../routines/attendance.js';
import { datesOnEarth } from '../timeZones.js';

const heldTo = (date, first, last) => (date < first ? first : date > last ? last : date);

/**
 * The writer's date at the tap: as their device says, else by their zone, else the date nearest to
 * `likely` that it is anywhere. A write waits in an outbox no longer than its key is kept.
 */
export function writersToday({ state, actor, now, body }, likely = now.slice(0, 10)) {
  const { earliest, latest } = datesOnEarth(now);
  if (body.today) return heldTo(body.today, addDays(earliest, -IDEMPOTENCY_KEY_DAYS), latest);
  const timeZone = body.timeZone ?? byId(state.people).get(actor.id).timeZone;
  return todayFor({ timeZone }, now, heldTo(likely, earliest, latest));
}

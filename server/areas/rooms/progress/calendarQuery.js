import { cleaned, date, record, rule } from '../../../../core/schemas/fields.js';
import { knownZone, LONGEST_ZONE } from '../../../../core/timeZones.js';

// Offsets are cached by a zone's name, so each has only one spelling.
const timeZone = rule(
  cleaned((text) => knownZone(text.trim()) ?? text, LONGEST_ZONE),
  'Use a time zone such as Asia/Seoul.',
  (text) => Boolean(knownZone(text)),
);

/** The asker's calendar, for a route that works out a room's figures. */
export const calendarQuery = record({ today: date(), timeZone });

/** The server's own zone decides nothing. */
export const calendarOf = ({ today, timeZone = 'UTC' }) => ({ today, timeZone });

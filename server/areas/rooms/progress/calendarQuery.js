import { cleaned, date, record, rule } from '../../../../core/schemas/fields.js';

const LONGEST_ZONE = 64;

/** A zone's name as Intl spells it, or null. Offsets are cached by name, so each has only one. */
function knownZone(timeZone) {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

const timeZone = rule(
  cleaned((text) => knownZone(text.trim()) ?? text, LONGEST_ZONE),
  'Use a time zone such as Asia/Seoul.',
  (text) => Boolean(knownZone(text)),
);

/** The asker's calendar, for a route that works out a room's figures. */
export const calendarQuery = record({ today: date(), timeZone });

/** The server's own zone decides nothing. */
export const calendarOf = ({ today, timeZone = 'UTC' }) => ({ today, timeZone });

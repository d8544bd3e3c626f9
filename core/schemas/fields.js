// Building blocks for the rules that forms and the server share.
import { array, boolean, number, object, setLocale, string } from 'yup';
import { isDate } from '../dates.js';
import { YEARS } from '../limits.js';
import { invalid } from '../refusal.js';
import { BYTES_PER_CHARACTER, cleanLine, cleanParagraphs, excessOf } from '../text.js';
import { knownZone, LONGEST_ZONE } from '../timeZones.js';

const ID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const INSTANT = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}(\.\d+)?(Z|[+-]\d{2}:\d{2})$/;
const LONGEST_TEXT = 5000;
const FIELDS_NAMED = 20;
const TYPES = { string: 'text', boolean: 'true or false', number: 'a number', array: 'a list' };

// Yup's own message prints the value, which can take far more memory than the request did.
const wrongType = ({ path, type }) => `${path} must be ${TYPES[type] ?? 'of another type'}.`;
setLocale({ mixed: { notType: wrongType } });

export const isId = (text) => ID.test(text);

const useFewer = (max) => `Use ${max} characters or fewer.`;

/** A string passed through `clean`, which never sees one of over `longest` code units. */
export function cleaned(clean, longest = LONGEST_TEXT, tooLong = 'This is too long.') {
  const schema = string();
  // Yup would let 123 through as "123", and call whatever an object has as `toString`.
  schema.spec.coerce = false;
  return (
    schema
      // NaN fails the check of type, after which Yup runs no other.
      .transform((given) => {
        if (given === null) return null;
        return typeof given === 'string' && given.length <= longest ? clean(given) : NaN;
      })
      .typeError((fault) => (typeof fault.originalValue === 'string' ? tooLong : wrongType(fault)))
  );
}

export function rule(schema, message, holds) {
  return schema.test({ name: message, message, skipAbsent: true, test: holds });
}

const cleanedUpTo = (clean, max) =>
  cleaned(clean, max * BYTES_PER_CHARACTER, useFewer(max)).meta({ maxCharacters: max });

export function limitedText(clean, max) {
  const messages = { characters: useFewer(max), marks: 'Use fewer accents and other marks.' };
  return cleanedUpTo(clean, max).test('size', (text, { createError }) => {
    const excess = text && excessOf(text, max);
    return !excess || createError({ message: messages[excess] });
  });
}

export const line = (max) => limitedText(cleanLine, max);
export const paragraphs = (max) => limitedText(cleanParagraphs, max);

/** The text that an edit began from. It is only compared, and may be over the limit in bytes. */
export const earlierParagraphs = (max) => cleanedUpTo(cleanParagraphs, max);

const inYears = (text) => text >= `${YEARS.first}` && text < `${YEARS.last + 1}`;

export function date() {
  return rule(
    cleaned((text) => text.trim()),
    `Use a real date from ${YEARS.first} to ${YEARS.last}, as YYYY-MM-DD.`,
    (text) => isDate(text) && inYears(text),
  );
}

const isInstant = (text) =>
  INSTANT.test(text) && isDate(text.slice(0, 10)) && !isNaN(Date.parse(text));

/** For the bound of a search, which may lie in any year. */
export function anyInstant() {
  return rule(
    cleaned((text) => (isInstant(text) ? new Date(text).toISOString() : text)),
    'Use a time such as 2027-04-09T12:00:00Z.',
    isInstant,
  );
}

export const instant = () =>
  rule(anyInstant(), `Use a time from ${YEARS.first} to ${YEARS.last}.`, inYears);

/** A UUID, or one of the `words` that stand in for one. */
export function id(...words) {
  return rule(
    cleaned((text) => text.toLowerCase()),
    'This is not a valid id.',
    (text) => isId(text) || words.includes(text),
  );
}

/**
 * The date and zone of the writer's device at the tap, which may be long before it is sent. A zone
 * that is unknown here counts as none: it is no reason to lose what they wrote.
 */
export const writersCalendar = () => ({
  today: date(),
  timeZone: cleaned((name) => (knownZone(name) ? name : null), LONGEST_ZONE).nullable(),
});

export const choice = (...values) => string().strict().oneOf(values);

export function flag() {
  return boolean().strict();
}

export function wholeNumber(min, max) {
  return number().strict().integer().min(min).max(max);
}

export function list(item, max, tooMany = `Send at most ${max} at once.`) {
  return (
    array(item.required())
      // One past the limit is enough to refuse, without checking every item of a huge list.
      .transform((items) => (Array.isArray(items) ? items.slice(0, max + 1) : items))
      .max(max, tooMany)
  );
}

function keepKnownFields(value, _, schema) {
  if (!value || !schema.isType(value)) return value;
  const known = Object.keys(schema.fields).filter((name) => value[name] !== undefined);
  return Object.fromEntries(known.map((name) => [name, value[name]]));
}

/** An object that drops every field it does not name. */
export function record(fields) {
  const message = 'Send a JSON object.';
  return object(fields)
    .default(undefined)
    .transform(keepKnownFields)
    .nonNullable(message)
    .typeError(message);
}

/** The cleaned value, or a thrown Refusal that names the first wrong fields. */
export function parse(schema, value = {}) {
  try {
    return schema.validateSync(value, { abortEarly: false, disableStackTrace: true });
  } catch (error) {
    if (error.name !== 'ValidationError') throw error;
    const fields = {};
    for (const { path, message } of error.inner) {
      fields[path || 'body'] ??= message;
      if (Object.keys(fields).length === FIELDS_NAMED) break;
    }
    throw invalid(fields);
  }
}

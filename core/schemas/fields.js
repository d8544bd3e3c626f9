// Building blocks for the rules that forms and the server share.
import { array, boolean, number, object, string } from 'yup';
import { isDate } from '../dates.js';
import { YEARS } from '../limits.js';
import { invalid } from '../refusal.js';
import { cleanLine, cleanParagraphs, fitsIn } from '../text.js';

const ID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const INSTANT = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}(\.\d+)?(Z|[+-]\d{2}:\d{2})$/;

export const isId = (text) => ID.test(text);

/** A string passed through `clean`. Yup's own cast would let 123 through as "123". */
export function cleaned(clean) {
  return string()
    .transform((_, given) => (typeof given === 'string' ? clean(given) : given))
    .typeError(({ path }) => `${path} must be text.`);
}

export function rule(schema, message, holds) {
  return schema.test({ name: message, message, skipAbsent: true, test: holds });
}

function limitedText(clean, max) {
  const schema = cleaned(clean).meta({ maxCharacters: max });
  return rule(schema, `Use ${max} characters or fewer.`, (text) => fitsIn(text, max));
}

export const line = (max) => limitedText(cleanLine, max);
export const paragraphs = (max) => limitedText(cleanParagraphs, max);

export function date() {
  const { first, last } = YEARS;
  return rule(
    cleaned((text) => text.trim()),
    `Use a real date from ${first} to ${last}, as YYYY-MM-DD.`,
    (text) => isDate(text) && text >= `${first}` && text < `${last + 1}`,
  );
}

export function instant() {
  const isInstant = (text) => INSTANT.test(text) && !isNaN(Date.parse(text));
  return rule(
    cleaned((text) => (isInstant(text) ? new Date(text).toISOString() : text)),
    'Use a time such as 2027-04-09T12:00:00Z.',
    isInstant,
  );
}

/** A UUID, or one of the `words` that stand in for one. */
export function id(...words) {
  return rule(
    cleaned((text) => text.toLowerCase()),
    'This is not a valid id.',
    (text) => isId(text) || words.includes(text),
  );
}

export const choice = (...values) => string().strict().oneOf(values);

export function flag() {
  return boolean()
    .strict()
    .typeError(({ path }) => `${path} must be true or false.`);
}

export function wholeNumber(min, max) {
  return number()
    .strict()
    .integer()
    .min(min)
    .max(max)
    .typeError(({ path }) => `${path} must be a number.`);
}

export function list(item, max, tooMany = `Send at most ${max} at once.`) {
  return (
    array(item.required())
      // One past the limit is enough to refuse, without checking every item of a huge list.
      .transform((items) => (Array.isArray(items) ? items.slice(0, max + 1) : items))
      .max(max, tooMany)
      .typeError(({ path }) => `${path} must be a list.`)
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

/** The cleaned value, or a thrown Refusal that names each wrong field. */
export function parse(schema, value = {}) {
  try {
    return schema.validateSync(value, { abortEarly: false, disableStackTrace: true });
  } catch (error) {
    if (error.name !== 'ValidationError') throw error;
    const fields = {};
    for (const { path, message } of error.inner) fields[path || 'body'] ??= message;
    throw invalid(fields);
  }
}

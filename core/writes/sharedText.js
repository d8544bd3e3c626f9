import { conflict } from '../refusal.js';

/**
 * A memo or a note after an edit. `base` is the text that the writer started from: overwriting
 * anything else would lose a teammate's words.
 */
export function editedText(
  record,
  field,
  text = record[field],
  base = record[field],
  by = 'A teammate',
) {
  if (record[field] === base || record[field] === text) return text;
  throw conflict(`${field}_changed`, `${by} changed this ${field} while you were writing.`);
}

import { comparable } from '../../../../../core/text.js';

/** A form's errors if another of `records` has the name. The server takes it, so that nothing made offline is lost. */
export function takenNameErrors(noun, records, { id, name }) {
  const isNamed = (record) => comparable(record.name) === comparable(name);
  if (records.some((record) => record.id === id && record.name === name)) return null;
  const twin = records.find((record) => record.id !== id && isNamed(record));
  return twin ? { name: `There is a ${noun} “${twin.name}” already.` } : null;
}

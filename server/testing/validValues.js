/** Stands for an id that nothing has. Replace it anew in each request, so that creates succeed. */
export const NEW_ID = '11111111-2222-4333-8444-555555555555';

const IMAGE_FIELD = /Keys?$/;
const PERSON_FIELD = /^(assigneeId|toIds?|userId|from|to)$/;

/** The id in a furnished room that a field or a part of a path such as `todoId` or `todos` means. */
export function idFor(name, { ids, mate }) {
  if (IMAGE_FIELD.test(name)) return ids.media;
  if (PERSON_FIELD.test(name)) return mate.id;
  return ids[name] ?? ids[name.replace(/yIds?$/, 'ies').replace(/Ids?$/, 's')];
}

/** A value that a Yup schema accepts, found by trying one of each kind. Objects get every field. */
export function validValue(schema, place, server, name = '', parent = {}) {
  if (schema.fields) {
    const value = {};
    const fill = ({ fields }) => {
      for (const [field, each] of Object.entries(fields)) {
        value[field] ??= validValue(each, place, server, field, value);
      }
    };
    fill(schema);
    // One field's value can bring further fields with it.
    fill(schema.resolve({ value }));
    return value;
  }
  if (schema.innerType) return [validValue(schema.innerType, place, server, name)];
  // Any text that an edit claims to start from would make it a conflict.
  if (name.startsWith('base') && schema.spec.optional) return undefined;
  const candidates = [
    ...schema.describe().oneOf,
    idFor(name, place),
    name === 'code' ? place.room.inviteCode : 'Study the river',
    ...[
      NEW_ID,
      place.room.endDate,
      new Date().toISOString(),
      '09:00',
      '10:00',
      'UTC',
      '1',
      1,
      true,
    ],
    ...[`${NEW_ID}@example.com`, `${server.url}/health?${NEW_ID}`],
  ];
  return candidates.find((value) => value !== undefined && schema.isValidSync(value, { parent }));
}

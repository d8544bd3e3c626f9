const LIMIT_WORDS = {
  string: { min: 'minLength', max: 'maxLength' },
  number: { min: 'minimum', max: 'maximum' },
  array: { min: 'minItems', max: 'maxItems' },
};

function keywordsOf({ type, tests, meta, oneOf, nullable }) {
  const keywords = {};
  for (const { name, params } of tests) {
    if (LIMIT_WORDS[type]?.[name]) keywords[LIMIT_WORDS[type][name]] = params[name];
  }
  // Not maxLength: that counts code points, and would refuse an emoji that the server accepts.
  if (meta?.maxCharacters) keywords.description = `Up to ${meta.maxCharacters} characters.`;
  if (meta?.format) keywords.format = meta.format;
  if (oneOf.length > 0) keywords.enum = nullable ? [...oneOf, null] : oneOf;
  return keywords;
}

function convert(description) {
  const { tests, nullable, fields, innerType } = description;
  const type = tests.some(({ name }) => name === 'integer') ? 'integer' : description.type;
  const schema = { type: nullable ? [type, 'null'] : type, ...keywordsOf(description) };
  if (innerType) schema.items = convert(innerType);
  if (fields) {
    const entries = Object.entries(fields);
    schema.properties = Object.fromEntries(entries.map(([name, field]) => [name, convert(field)]));
    schema.required = entries.filter(([, field]) => !field.optional).map(([name]) => name);
  }
  return schema;
}

/** JSON Schema for a Yup schema. A rule that depends on another field is left out. */
export const fromYup = (schema) => convert(schema.describe());

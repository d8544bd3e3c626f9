export const listOf = (items, minItems, maxItems) => ({ type: 'array', items, minItems, maxItems });

export const objectOf = (properties) => ({
  type: 'object',
  properties,
  required: Object.keys(properties),
  additionalProperties: false,
});

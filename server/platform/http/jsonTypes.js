// JSON Schema shorthands, for describing what a route answers with.
export const text = { type: 'string' };
export const id = { type: 'string', format: 'uuid' };
export const integer = { type: 'integer' };
export const number = { type: 'number' };
export const flag = { type: 'boolean' };
export const date = { type: 'string', format: 'date' };
export const instant = { type: 'string', format: 'date-time' };

export const ref = (name) => ({ $ref: `#/components/schemas/${name}` });
export const listOf = (items) => ({ type: 'array', items });
export const object = (properties) => ({ type: 'object', properties });
export const oneOf = (...values) => ({ type: 'string', enum: values });
export const orNull = (schema) => ({
  ...schema,
  type: [schema.type, 'null'],
  ...(schema.enum && { enum: [...schema.enum, null] }),
});

export const EVENT_STREAM = 'text/event-stream';

// What the writes of every collection share.
import { conflict, notFound } from '../refusal.js';
import { byId } from '../roomState.js';

export function findRecord(records, id, noun) {
  const found = byId(records).get(id);
  if (!found) throw notFound(noun);
  return found;
}

export function idTaken() {
  return conflict('id_taken', 'Something with this id exists already.');
}

export function requireUnusedId(records, id) {
  if (byId(records).has(id)) throw idTaken();
}

/**
 * The create, update and remove writes of one collection. `create`, `update` and `remove` each
 * return the change; the last two receive the record, and have plain defaults.
 */
export function collectionWrites({
  type,
  noun = type,
  collection,
  createSchema,
  updateSchema,
  create,
  update = (record, { body }) => ({ put: { [collection]: [{ ...record, ...body }] } }),
  remove = (record) => ({ remove: { [collection]: [record.id] } }),
}) {
  const withRecord = (act) => (context) =>
    act(findRecord(context.state[collection], context.id, noun), context);
  const common = { collection, noun, path: `/${collection}/:id` };
  return {
    [`${type}.create`]: {
      ...common,
      summary: `Create one ${noun}`,
      method: 'POST',
      path: `/rooms/:roomId/${collection}`,
      schema: createSchema,
      creates: true,
      apply(context) {
        requireUnusedId(context.state[collection], context.id);
        return create(context);
      },
    },
    [`${type}.update`]: {
      ...common,
      summary: `Change one ${noun}`,
      method: 'PATCH',
      schema: updateSchema,
      apply: withRecord(update),
    },
    [`${type}.remove`]: {
      ...common,
      summary: `Delete one ${noun}`,
      method: 'DELETE',
      apply: withRecord(remove),
    },
  };
}

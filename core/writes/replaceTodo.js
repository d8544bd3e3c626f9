import { holdsOwnWork, withCopies } from '../copies.js';
import { byId } from '../roomState.js';
import { createTodos } from './createTodos.js';

/** Whether steps can take a to-do's place without losing anyone's tick, words or photos. */
export const canBeReplaced = (todo, state) =>
  !withCopies(todo, state).some((copy) => holdsOwnWork(copy, todo));

/**
 * Adds a batch in place of the to-do that it `replaces`, whose memo and photos go to the first step.
 * A to-do that can no longer be replaced stays beside its steps.
 */
export function createOrReplace(context) {
  const { state, body } = context;
  const [first, ...rest] = body.todos;
  const whole = byId(state.todos).get(body.replaces);
  const isFirstEmpty = first && !first.memo && !first.photoKeys?.length;
  if (!whole || !isFirstEmpty || !canBeReplaced(whole, state))
    return createTodos(body.todos, context);

  const { memo, photoKeys } = whole;
  return {
    ...createTodos([{ ...first, memo, photoKeys }, ...rest], context),
    remove: { todos: withCopies(whole, state).map(({ id }) => id) },
  };
}

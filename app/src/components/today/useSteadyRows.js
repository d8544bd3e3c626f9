import { useSettled } from '../shared/useSettled.js';

// Of each kind, so that a pile of overdue to-dos never hides today's routine.
const FIRST_FEW = { todo: 3, routine: 4, event: 3 };

function firstFew(items, extra) {
  const places = { ...FIRST_FEW };
  const few = items.filter(({ kind }) => (places[kind] -= 1) + extra >= 0);
  // A button for one more row would take that row's place.
  return few.length === items.length - 1 ? items : few;
}

/**
 * The `rows` to draw of a day, and how many are `hidden`. A row keeps its place while the screen is
 * in view; what a tick makes room for is added below.
 */
export function useSteadyRows({ items, next }, extra, subject) {
  const last = next ? [next] : [];
  const wanted = [...firstFew(items, extra), ...last].map(({ key }) => key);
  const [keys, setKeys] = useSettled(() => wanted, subject);
  const added = wanted.filter((key) => !keys.includes(key));
  if (added.length > 0) setKeys([...keys, ...added]);

  const byKey = new Map([...items, ...last].map((item) => [item.key, item]));
  const rows = keys.flatMap((key) => byKey.get(key) ?? []);
  return { rows, hidden: byKey.size - rows.length };
}

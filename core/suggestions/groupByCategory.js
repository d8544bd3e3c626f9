/**
 * Turns [{ category, ...todo }] into [{ name, todos }], in order of first appearance. `deadlines`
 * come first, each with its own fields, and stay even with no to-dos.
 */
export function groupByCategory(suggestions, deadlines = []) {
  const groups = new Map(deadlines.map((deadline) => [deadline.name, { ...deadline, todos: [] }]));
  for (const { category, ...todo } of suggestions) {
    if (!groups.has(category)) groups.set(category, { name: category, todos: [] });
    groups.get(category).todos.push(todo);
  }
  return [...groups.values()];
}

/** Turns [{ category, title, dueDate }] into [{ name, todos }], in order of first appearance. */
export function groupByCategory(suggestions) {
  const groups = new Map();
  for (const { category, ...todo } of suggestions) {
    if (!groups.has(category)) groups.set(category, { name: category, todos: [] });
    groups.get(category).todos.push(todo);
  }
  return [...groups.values()];
}

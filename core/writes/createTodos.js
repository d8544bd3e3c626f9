import { byId } from '../roomState.js';
import { EVERYONE } from '../schemas/todo.js';
import { comparable } from '../text.js';
import { newCategory } from './categories.js';
import { shareWithEveryone } from './everyone.js';
import { idTaken } from './records.js';
import { newTodo } from './todoRecord.js';

function withNamedCategories(items, { state, body, roomId, deriveId }) {
  const categories = [...state.categories];
  function findOrAdd(name) {
    const existing = categories.find((other) => comparable(other.name) === comparable(name));
    if (existing) return existing;
    categories.push(newCategory(categories, { id: deriveId(`category/${name}`), roomId, name }));
    return categories.at(-1);
  }
  const placed = items.map((item) =>
    item.category && !item.categoryId ? { ...item, categoryId: findOrAdd(item.category).id } : item,
  );
  for (const { name, dueDate } of body.categories ?? []) if (dueDate) findOrAdd(name);
  return { placed, categories };
}

// A deadline that the team has set already is not moved by adding to-dos.
function withDeadline(category, deadlines) {
  if (category.isDefault || category.dueDate) return category;
  const wanted = deadlines.find(({ name }) => comparable(name) === comparable(category.name));
  return wanted?.dueDate ? { ...category, dueDate: wanted.dueDate } : category;
}

export function createTodos(items, context) {
  const { state, body, deriveId } = context;
  const { placed, categories } = withNamedCategories(items, context);
  const inRoom = { ...context, state: { ...state, categories } };
  const todos = placed.flatMap((item, index) => {
    const fields = { ...item, id: item.id ?? deriveId(`todo/${index}`) };
    return item.assigneeId === EVERYONE
      ? shareWithEveryone(newTodo({ ...fields, assigneeId: null }, inRoom), inRoom)
      : newTodo(fields, inRoom);
  });
  const existing = byId(state.todos);
  const ids = new Set(todos.map(({ id }) => id));
  if (ids.size < todos.length || todos.some(({ id }) => existing.has(id))) throw idTaken();
  const touched = categories
    .map((category) => withDeadline(category, body.categories ?? []))
    .filter((category, index) => category !== state.categories[index]);
  return { put: { categories: touched, todos } };
}

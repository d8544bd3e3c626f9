import { conflict } from '../refusal.js';
import { id } from '../schemas/fields.js';
import { categorySchema } from '../schemas/todo.js';
import { collectionWrites } from './records.js';

export function defaultCategoryOf(state) {
  return state.categories.find((category) => category.isDefault);
}

export function newCategory(categories, fields) {
  const order = Math.max(-1, ...categories.map((category) => category.order)) + 1;
  return { order, isDefault: false, dueDate: null, ...fields };
}

function requireEditable(category) {
  if (category.isDefault) {
    throw conflict('default_category', `“${category.name}” cannot be changed or deleted.`);
  }
}

export const categoryWrites = collectionWrites({
  type: 'category',
  collection: 'categories',
  createSchema: categorySchema.shape({ id: id() }),
  updateSchema: categorySchema.partial(),
  create: ({ state, id, roomId, body }) => ({
    put: { categories: [newCategory(state.categories, { ...body, id, roomId })] },
  }),
  update(category, { body }) {
    requireEditable(category);
    return { put: { categories: [{ ...category, ...body }] } };
  },
  remove(category, { state, now }) {
    requireEditable(category);
    const categoryId = defaultCategoryOf(state).id;
    const todos = state.todos
      .filter((todo) => todo.categoryId === category.id)
      .map((todo) => ({ ...todo, categoryId, updatedAt: now }));
    return { put: { todos }, remove: { categories: [category.id] } };
  },
});

// The list under review. It belongs to one screen, so it lives in that screen and not in the store.
// An item is { key, category, title, dueDate, span, source, ticked, edited }; `span` is the days
// across which its date was computed, and null once a person has chosen the date.
import { createSlice } from '@reduxjs/toolkit';
import { addDays, daysBetween } from '../../../core/dates.js';
import { comparable } from '../../../core/text.js';

export const EMPTY_PLAN = {
  items: [],
  nextKey: 1,
  request: null,
  span: null,
  status: { phase: 'idle' },
  ticksArrivals: false,
};

const BUSY_PHASES = ['asking', 'offline', 'downloading', 'waiting', 'writing'];

export const isBusy = ({ status }) => BUSY_PHASES.includes(status.phase);

/** What the person has put something into, and so is never replaced. */
export const isChosen = (item) => item.ticked || item.edited;

const itemOf = (plan, key) => plan.items.find((item) => item.key === key);

function append(plan, fields) {
  plan.items.push({ key: plan.nextKey, ...fields });
  plan.nextKey += 1;
}

const slice = createSlice({
  name: 'plan',
  initialState: EMPTY_PLAN,
  reducers: {
    asked(plan, { payload: { request, span } }) {
      Object.assign(plan, { request, span, status: { phase: 'asking' }, ticksArrivals: false });
    },
    statusChanged(plan, { payload: status }) {
      plan.status = status;
    },
    suggested(plan, { payload: todo }) {
      // The last try's leftovers go only now, so that a try that fails takes nothing away.
      if (plan.status.phase !== 'writing') plan.items = plan.items.filter(isChosen);
      plan.status = { phase: 'writing' };
      if (plan.items.some(({ title }) => comparable(title) === comparable(todo.title))) return;
      const ticked = plan.ticksArrivals;
      append(plan, { ...todo, span: plan.span, source: 'ai', ticked, edited: false });
    },
    itemTicked(plan, { payload: { key, ticked } }) {
      // A tap can land just as a new try replaces the row.
      const item = itemOf(plan, key);
      if (item) item.ticked = ticked;
    },
    allTicked(plan, { payload: ticked }) {
      for (const item of plan.items) item.ticked = ticked;
      plan.ticksArrivals = ticked && plan.status.phase === 'writing';
    },
    /** An edit, or with no key the person's own to-do. One replaced meanwhile comes back. */
    itemSaved(plan, { payload: fields }) {
      const saved = { ...fields, ticked: true, edited: true };
      const item = itemOf(plan, fields.key);
      if (item) Object.assign(item, saved);
      else append(plan, { source: 'manual', span: null, ...saved });
    },
  },
});

export const planReducer = slice.reducer;
export const { asked, statusChanged, suggested, itemTicked, allTicked, itemSaved } = slice.actions;

/**
 * What a new try must not repeat. A first plan is written afresh around what was chosen: told to
 * avoid a whole plan, a model has only its leftovers to offer. For additions to existing work,
 * asking the very same again means "not these".
 */
export function titlesToAvoid(plan, { goal, steer }, { isAddition }) {
  const isRepeat =
    plan.status.phase === 'done' && plan.request.goal === goal && plan.request.steer === steer;
  return plan.items
    .filter((item) => (isAddition && isRepeat) || isChosen(item))
    .map(({ title }) => title);
}

/** Keeps a computed date at the same point of the period when the period is changed. */
export function fitToSpan(item, to) {
  const { dueDate, span: from } = item;
  if (!dueDate || !from || !to) return item;
  const daysOf = ({ first, last }) => daysBetween(first, last) + 1;
  const share = (daysBetween(from.first, dueDate) + 1) / daysOf(from);
  const day = Math.max(1, Math.round(share * daysOf(to)));
  return { ...item, dueDate: addDays(to.first, day - 1), span: to };
}

// The plan under review. It belongs to one screen, so it lives in that screen and not in the store.
//
// An item is { key, round, category, title, dueDate, basis, size, source, ticked, edited, offer,
// everyone, repeat }. `offer` holds what the model proposed; `size`, `everyone` and `repeat` hold
// only what a person accepted. `basis` is what its date was computed from, or null once it is chosen.
//
// A deadline is { key, name, dueDate, quote, dateChoices, found, choice }. `found` is how the server
// last gave it, and `choice` is null until a person ticks or unticks it.
import { createSlice } from '@reduxjs/toolkit';
import { comparable } from '../../../../core/text.js';

export const EMPTY_PLAN = {
  items: [],
  deadlines: [],
  nextKey: 1,
  round: 0,
  request: null,
  basis: null,
  status: { phase: 'idle' },
  hasLeftovers: false,
  ticksArrivals: false,
  keepsSizes: false,
  dateOrder: undefined,
  wish: null,
  datesUnread: 0,
  isModelSmall: false,
};

const BUSY_PHASES = ['asking', 'offline', 'downloading', 'waiting', 'writing'];

export const isBusy = ({ status }) => BUSY_PHASES.includes(status.phase);

/** What the person has put something into, and so is never replaced. */
export const isChosen = (item) => item.ticked || item.edited;

export const isSameName = (a, b) => comparable(a) === comparable(b);

const withKey = (list, key) => list.find((each) => each.key === key);

function append(plan, list, fields) {
  list.push({ key: plan.nextKey, ...fields });
  plan.nextKey += 1;
  return list.at(-1);
}

// The last try's leftovers go only when something arrives, so that a try that fails takes nothing away.
function makeWay(plan) {
  plan.status = { phase: 'writing' };
  if (!plan.hasLeftovers) return;
  plan.hasLeftovers = false;
  plan.items = plan.items.filter(isChosen);
  // One that was asked about stays too, so that the answer can still be changed.
  const isKept = ({ name, choice, dateChoices }) =>
    choice !== null ||
    (dateChoices && plan.dateOrder) ||
    plan.items.some(({ category }) => category === name);
  plan.deadlines = plan.deadlines.filter(isKept);
  plan.basis.dates = Object.fromEntries(
    plan.deadlines.map(({ key }) => [key, plan.basis.dates[key]]),
  );
}

const daysOf = ({ dueDate, dateChoices }) => (dateChoices ? Object.values(dateChoices) : [dueDate]);

const isFoundAgain = ({ name, quote, found }, arrival) =>
  [name, found.name].some((known) => isSameName(known, arrival.name)) ||
  (quote === arrival.quote && daysOf(arrival).some((day) => daysOf(found).includes(day)));

const slice = createSlice({
  name: 'plan',
  initialState: EMPTY_PLAN,
  reducers: {
    /** One part is planned beside what is listed. Any other try takes the place of the last. */
    asked(plan, { payload: { request, basis } }) {
      plan.dateOrder = request.dateOrder;
      if (['goal', 'brief'].some((text) => request[text] !== plan.request?.[text])) {
        // A deadline that was only ticked takes its date from the new text, which may correct it.
        for (const deadline of plan.deadlines) deadline.isOutdated = true;
      }
      Object.assign(plan, { request, basis, status: { phase: 'asking' }, ticksArrivals: false });
      Object.assign(plan, { round: plan.round + 1, hasLeftovers: !request.part, wish: null });
    },
    statusChanged(plan, { payload: status }) {
      plan.status = status;
      if (status.phase === 'done' && !plan.request.part) plan.datesUnread = status.datesUnread ?? 0;
    },
    modelNamed(plan, { payload: { englishOnly } }) {
      plan.isModelSmall = Boolean(englishOnly);
    },
    wishUnderstood(plan, { payload: wish }) {
      plan.wish = wish;
    },
    deadlineFound(plan, { payload: found }) {
      makeWay(plan);
      const { name, quote, dateChoices } = found;
      const dated = { quote, dateChoices, dueDate: dateChoices?.[plan.dateOrder] ?? found.dueDate };
      const deadline =
        plan.deadlines.find((known) => isFoundAgain(known, found)) ??
        append(plan, plan.deadlines, { name, ...dated, choice: plan.ticksArrivals || null });
      if (deadline.isOutdated && !deadline.isCorrected) Object.assign(deadline, dated);
      Object.assign(deadline, { found, isOutdated: false });
      plan.basis.dates[deadline.key] = found.dueDate;
    },
    suggested(plan, { payload: { title, dueDate, category, size, everyone, repeat } }) {
      makeWay(plan);
      if (plan.items.some((item) => isSameName(item.title, title))) return;
      const deadline = plan.deadlines.find(({ found }) => isSameName(found.name, category));
      append(plan, plan.items, {
        title,
        dueDate,
        category: deadline?.name ?? category,
        offer: { size, everyone, repeat },
        round: plan.round,
        basis: plan.basis,
        source: 'ai',
        ticked: plan.ticksArrivals,
        edited: false,
      });
    },
    itemTicked(plan, { payload: { key, ticked } }) {
      // A tap can land just as a new try replaces the row.
      const item = withKey(plan.items, key);
      if (item) item.ticked = ticked;
    },
    allTicked(plan, { payload: ticked }) {
      for (const item of plan.items) item.ticked = ticked;
      for (const deadline of plan.deadlines) deadline.choice = ticked || null;
      plan.ticksArrivals = ticked && plan.status.phase === 'writing';
    },
    /** An edit, or with no key the person's own to-do. One replaced meanwhile comes back. */
    itemSaved(plan, { payload: fields }) {
      const saved = { ...fields, ticked: true, edited: true };
      const item = withKey(plan.items, fields.key);
      if (item) Object.assign(item, saved);
      else append(plan, plan.items, { source: 'manual', basis: null, offer: {}, ...saved });
    },
    sizesKept(plan, { payload: keepsSizes }) {
      plan.keepsSizes = keepsSizes;
    },
    deadlineTicked(plan, { payload: { key, ticked } }) {
      const deadline = withKey(plan.deadlines, key);
      if (deadline) deadline.choice = ticked;
    },
    deadlineCorrected(plan, { payload: { key, name, dueDate } }) {
      const deadline = withKey(plan.deadlines, key);
      if (!deadline) return;
      for (const item of plan.items) if (item.category === deadline.name) item.category = name;
      if (dueDate !== deadline.dueDate) {
        Object.assign(deadline, { dueDate, dateChoices: undefined, isCorrected: true });
      }
      Object.assign(deadline, { name, choice: true });
    },
    /** A text writes all of its dates one way round, so one answer settles them all. */
    dateOrderChosen(plan, { payload: order }) {
      plan.dateOrder = order;
      for (const deadline of plan.deadlines) {
        if (deadline.dateChoices) deadline.dueDate = deadline.dateChoices[order];
      }
    },
  },
});

export const planReducer = slice.reducer;
export const {
  allTicked,
  asked,
  dateOrderChosen,
  deadlineCorrected,
  deadlineFound,
  deadlineTicked,
  itemSaved,
  itemTicked,
  modelNamed,
  sizesKept,
  statusChanged,
  suggested,
  wishUnderstood,
} = slice.actions;

/**
 * What a new try must not repeat. A first plan is written afresh around what was chosen: told to
 * avoid a whole plan, a model has only its leftovers to offer. For additions to existing work,
 * asking the very same again means "not these". A part joins all that is listed.
 */
export function titlesToAvoid(plan, request, { isAddition }) {
  const isRepeat =
    plan.status.phase === 'done' &&
    ['goal', 'brief', 'steer', 'part'].every((field) => plan.request[field] === request[field]);
  return plan.items
    .filter((item) => request.part || (isAddition && isRepeat) || isChosen(item))
    .map(({ title }) => title);
}

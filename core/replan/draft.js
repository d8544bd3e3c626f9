// A proposal under review. `edits` maps a line's key to what was changed in it, and `isLeftOut`.
import { applyChange } from '../roomState.js';
import { replanChange } from '../writes/replan.js';
import { fitOf } from './fit.js';

export const keyOfLine = ({ id, categoryId }) => id ?? categoryId ?? 'end';

const changesAnything = ({ from, to, fromDate, toDate }) => from !== to || fromDate !== toDate;

/** The lines as edited, the `body` of the write that they make, and how the room would `fit` then. */
export function reviewPlan(state, period, proposal, edits = {}) {
  const edited = (lines) => lines.map((line) => ({ ...line, ...edits[keyOfLine(line)] }));
  const kept = (lines) => lines.filter((line) => !line.isLeftOut && changesAnything(line));
  const [moves, limits] = [edited(proposal.moves), edited(proposal.limits)];
  const body = { moves: kept(moves), limits: kept(limits) };
  const after = applyChange(state, replanChange({ state, body, now: period.today }));
  return { moves, limits, body, after, fit: fitOf(after, period) };
}

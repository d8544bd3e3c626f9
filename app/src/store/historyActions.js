// History is read from the server when it is looked at, and is not kept on the device.
import { HISTORY_PAGE_SIZE } from '../../../core/history/lines.js';

const NO_LINES = { lines: [], hasOlder: false };

/** One page as { lines, hasOlder }. Rejects with a Refusal. */
export const fetchHistory =
  (roomId, params, signal) =>
  async (_, __, { api }) => {
    const lines = await api.get(`/rooms/${roomId}/history`, { params, signal });
    return { lines, hasOlder: lines.length === HISTORY_PAGE_SIZE };
  };

/** The newest page, with the older lines already read if they follow on from it. */
export function withNewest(page, known = NO_LINES) {
  const joint = known.lines.findIndex(({ at }) => at === page.lines.at(-1)?.at);
  if (joint < 0) return page;
  return { ...known, lines: [...page.lines, ...known.lines.slice(joint + 1)] };
}

export function withOlder(page, before, known) {
  if (known.lines.at(-1)?.at !== before) return known;
  return { ...page, lines: [...known.lines, ...page.lines] };
}

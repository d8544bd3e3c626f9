import { RECORDS_PER_ROOM, TEXT_MEGABYTES_PER_ROOM } from '../limits.js';
import { conflict } from '../refusal.js';
import { addedBytes, textBytes, textLength } from '../roomSize.js';
import { byId } from '../roomState.js';

const MOST_BYTES = TEXT_MEGABYTES_PER_ROOM * 1e6;
const MOST_BYTES_PER_CODE_UNIT = 3;

const roomIsFull = (what) =>
  conflict('room_limit', `A room holds up to ${what}. Delete some first.`);

function requireRecordSpace(state, { put = {} }) {
  for (const [name, max] of Object.entries(RECORDS_PER_ROOM)) {
    if (state[name].length + (put[name]?.length ?? 0) <= max) continue;
    const added = put[name].filter(({ id }) => !byId(state[name]).has(id));
    if (state[name].length + added.length > max) {
      throw roomIsFull(`${max} ${{ todos: 'to-dos', resources: 'links' }[name] ?? name}`);
    }
  }
}

// Only growth is refused, so a room that is already larger can be worked in, and shrink.
function requireTextSpace(state, change) {
  const added = addedBytes(state, change);
  // Nearly every room is settled here, without encoding its text.
  if (added <= 0 || textLength(state) * MOST_BYTES_PER_CODE_UNIT + added <= MOST_BYTES) return;
  if (textBytes(state) + added > MOST_BYTES) {
    throw roomIsFull(`${TEXT_MEGABYTES_PER_ROOM} MB of text`);
  }
}

/** Throws if a change would take a room past its limits. */
export function requireSpace(state, change) {
  requireRecordSpace(state, change);
  requireTextSpace(state, change);
}

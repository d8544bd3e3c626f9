// Ways to save a refused edit that sending it again would not.
import { mergeText } from '../../../../core/mergeText.js';
import { byId, isMember } from '../../../../core/roomState.js';
import { selectRoomState } from '../roomSelectors.js';
import { discardWrite, queueWrite, retryWrite } from './outboxActions.js';
import { selectRefusedWrites } from './outboxSlice.js';
import { WRITE_TYPES } from './writeTypes.js';

const SHARED_TEXTS = {
  memo_changed: { field: 'memo', baseField: 'baseMemo' },
  note_changed: { field: 'note', baseField: 'baseNote' },
};

const recordOf = ({ type, id }, room) => byId(room[WRITE_TYPES[type].collection]).get(id);

/** { field, baseField, theirs } where the write lost to a teammate's memo or note. */
export function clashOf(write, room) {
  const names = SHARED_TEXTS[write.refusal.code];
  const record = names && recordOf(write, room);
  return record && { ...names, theirs: record[names.field] };
}

/** Throws a Refusal, and leaves the write as it is, where the two are too long together. */
export const keepBoth = (write) => (dispatch, getState) => {
  const { type, roomId, id, body } = write;
  const { field, baseField, theirs } = clashOf(write, selectRoomState(getState(), roomId));
  const merged = mergeText({ base: body[baseField], theirs, mine: body[field] });
  dispatch(
    queueWrite(type, { roomId, id, body: { ...body, [field]: merged, [baseField]: theirs } }),
  );
  dispatch(discardWrite(write));
};

export const canAddAgain = (write, room) =>
  Boolean(write.outline && room.room) && !recordOf(write, room);

/** Makes a deleted to-do or event anew, and sends it every refused edit of the old one. */
export const addAgain = (write) => (dispatch, getState) => {
  const { type, roomId, outline } = write;
  const edits = selectRefusedWrites(getState()).filter(
    (other) => other.type === type && other.id === write.id,
  );
  const holderStays = isMember(selectRoomState(getState(), roomId), outline.assigneeId);
  const body = holderStays ? outline : { ...outline, assigneeId: undefined };
  const { id } = dispatch(queueWrite(type.replace('update', 'create'), { roomId, body }));
  for (const edit of edits) {
    const { baseMemo: _memo, baseNote: _note, ...changes } = edit.body;
    dispatch(retryWrite({ ...edit, id, body: changes }));
  }
};

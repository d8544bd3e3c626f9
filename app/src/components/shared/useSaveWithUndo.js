import { useStore } from 'react-redux';
import { countUnlike } from '../../../../core/writes/undoSteps.js';
import { answerTo, queueUndoable } from '../../store/outbox/undoActions.js';
import { selectConfirmedRoom, selectRoomState } from '../../store/roomSelectors.js';
import { showToast } from '../../ui/feedback/toast.js';
import { unlessRefused, useSave } from './useSave.js';

const keptWords = (count) =>
  count === 1
    ? 'One had been changed since, so it stays as it is.'
    : `${count} had been changed since, so they stay as they are.`;

/**
 * saveWithUndo(type, { roomId, id, body }, { title, text }) saves as useSave does, and says so in a
 * toast with Undo. If a teammate got there first, with the write or with its Undo, it says that.
 */
export function useSaveWithUndo() {
  const store = useStore();
  const save = useSave();

  /** `side` is how the steps' records should be once the server has the write. */
  async function follow(write, steps, side, words) {
    const countKept = (room) => (steps && room.room ? countUnlike(room, steps, side) : 0);
    const known = countKept(selectRoomState(store.getState(), write.roomId));
    const withdraw = showToast({ ...words, ...(known > 0 && { text: keptWords(known) }) });

    const refusal = await store.dispatch(answerTo(store, write));
    const kept = countKept(selectConfirmedRoom(store.getState(), write.roomId));
    if (refusal) {
      withdraw();
      showToast({ type: 'error', title: refusal.message });
    } else if (kept > known) {
      showToast({ type: 'info', title: keptWords(kept) });
    }
  }

  return (type, target, words) => {
    const { write, undo } = unlessRefused(() => store.dispatch(queueUndoable(type, target))) ?? {};
    if (!write) return null;
    function handleUndo() {
      const undoing = save('room.undo', { roomId: write.roomId, body: undo });
      if (undoing) follow(undoing, undo, 'was', { title: 'Undone' });
    }
    follow(write, undo, 'left', {
      ...words,
      action: undo && { label: 'Undo', onPress: handleUndo },
    });
    return write;
  };
}

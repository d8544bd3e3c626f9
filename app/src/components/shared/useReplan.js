import { useStore } from 'react-redux';
import { limitMoved, replanOpened, selectHasPlanToOffer } from '../../store/replanSlice.js';
import { selectRoom } from '../../store/roomSelectors.js';
import { showToast } from '../../ui/feedback/toast.js';

/**
 * For the open room. `open()` shows the Re-plan sheet, and `openWithout(userId)` one that hands on
 * that member's to-dos. `offer(moved?)` follows a change that may have upset the plan,
 * with { categoryId, from, to } if it moved a deadline or the end.
 */
export function useReplan() {
  const store = useStore();
  const open = () => store.dispatch(replanOpened());
  const openWithout = (userId) => store.dispatch(replanOpened(userId));

  function offer(change) {
    const moved = change?.from ? { ...change, roomId: selectRoom(store.getState()).id } : null;
    if (!selectHasPlanToOffer(store.getState(), moved)) return;
    store.dispatch(limitMoved(moved));
    const text = 'Tap to see new dates and hand-overs.';
    showToast({ type: 'info', title: 'Re-plan around this?', text, onPress: open });
  }
  return { open, openWithout, offer };
}

import { useSelector, useStore } from 'react-redux';
import { latestBy } from '../../../../../core/nudges/cards.js';
import { selectIsOnline } from '../../../store/deviceSlice.js';
import { selectName } from '../../../store/roomSelectors.js';
import { useSave } from '../../shared/useSave.js';
import { showToast } from '../../../ui/feedback/toast.js';

/** reply(nudges, body, toast?) answers each sender's latest. `nudges` is newest first. */
export function useReplies() {
  const save = useSave();
  const store = useStore();
  const isOnline = useSelector(selectIsOnline);

  return (nudges, body, toast) => {
    const latest = latestBy('fromId', [...nudges].reverse());
    if (!latest.every(({ id, roomId }) => save('nudge.reply', { id, roomId, body }))) return;
    const whom =
      latest.length > 1 ? 'your teammates' : selectName(store.getState(), latest[0].fromId);
    const title = isOnline ? `Replied to ${whom}` : 'Your reply goes out once you’re back online';
    showToast({ title, ...toast });
  };
}

import { useDispatch, useSelector } from 'react-redux';
import { discardWrite } from '../../store/outbox/outboxActions.js';
import { selectRefusedWrites } from '../../store/outbox/outboxSlice.js';
import { selectRoomState } from '../../store/roomSelectors.js';
import ConfirmModal from '../../ui/overlays/ConfirmModal.js';
import { useSave } from '../shared/useSave.js';

const selectRefusedLeave = (state) =>
  selectRefusedWrites(state).find(({ refusal }) => refusal.code === 'last_member');

/** Asks again when everyone else left before the user's own leaving reached the server. */
export default function LastMemberQuestion() {
  const dispatch = useDispatch();
  const save = useSave();
  const write = useSelector(selectRefusedLeave);
  const name = useSelector((state) => write && selectRoomState(state, write.roomId).room?.name);
  if (!name) return null;

  return (
    <ConfirmModal
      title={`Still leave “${name}”?`}
      text="You are now its last member. If you leave, the room is archived and nobody can open it again."
      cancelTitle="Stay"
      confirmTitle="Leave"
      danger
      onConfirm={() => save('room.leave', { roomId: write.roomId })}
      onClose={() => dispatch(discardWrite(write))}
    />
  );
}

import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectMembers, selectRoom } from '../../store/roomSelectors.js';
import { useSave } from '../shared/useSave.js';
import { DoorOpenIcon } from '../../ui/icons.js';
import ListRow from '../../ui/layout/ListRow.js';
import ConfirmModal from '../../ui/overlays/ConfirmModal.js';

export default function LeaveRoomRow() {
  const name = useSelector((state) => selectRoom(state)?.name);
  const isLast = useSelector((state) => selectMembers(state).length === 1);
  const save = useSave();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!name) return null;

  return (
    <>
      <ListRow
        icon={DoorOpenIcon}
        title="Leave room"
        subtitle={name}
        divider
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmModal
        visible={isConfirming}
        title={`Leave “${name}”?`}
        text={
          isLast
            ? 'You are its last member, so the room is archived and nobody can open it again.'
            : 'Your to-dos become unassigned. You can come back with the invite code.'
        }
        confirmTitle="Leave"
        danger
        onConfirm={() => save('room.leave', { body: { unlessLast: !isLast } })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

import { useSelector } from 'react-redux';
import { selectMutedIds } from '../../store/notifications/nudgeSelectors.js';
import { selectName } from '../../store/roomSelectors.js';
import { BellOffIcon } from '../../ui/icons.js';
import Card from '../../ui/layout/Card.js';
import SwitchRow from '../../ui/SwitchRow.js';
import { useSave } from '../shared/useSave.js';

export default function MuteRow({ userId }) {
  const save = useSave();
  const name = useSelector((state) => selectName(state, userId));
  const isMuted = useSelector((state) => selectMutedIds(state).includes(userId));
  return (
    <Card flush>
      <SwitchRow
        icon={BellOffIcon}
        title={`Mute ${name}`}
        subtitle="Their nudges, cheers and notifications stop reaching you, in every room. They can’t tell."
        value={isMuted}
        onChange={(muted) => save('mute.set', { body: { userId, muted } })}
      />
    </Card>
  );
}

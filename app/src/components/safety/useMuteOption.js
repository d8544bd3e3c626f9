import { useSelector } from 'react-redux';
import { selectName } from '../../store/roomSelectors.js';
import { BellOffIcon } from '../../ui/icons.js';
import { useSave } from '../shared/useSave.js';

/** [the icon and words of a row that mutes someone, setMuted]. */
export function useMuteOption(userId) {
  const save = useSave();
  const name = useSelector((state) => selectName(state, userId));
  const row = {
    icon: BellOffIcon,
    title: `Mute ${name}`,
    subtitle:
      'Their nudges, cheers and notifications stop reaching you, in every room. They can’t tell.',
  };
  return [row, (muted) => save('mute.set', { body: { userId, muted } })];
}

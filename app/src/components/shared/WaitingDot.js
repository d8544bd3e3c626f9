import { useSelector } from 'react-redux';
import { selectIsNudgeWaiting } from '../../store/notifications/nudgeSelectors.js';
import UnreadDot from '../../ui/feedback/UnreadDot.js';

export default function WaitingDot({ roomId, ...dotProps }) {
  const isWaiting = useSelector((state) => selectIsNudgeWaiting(state, roomId));
  const label = roomId ? 'A nudge is waiting' : 'A nudge is waiting in another room';
  return isWaiting ? <UnreadDot label={label} {...dotProps} /> : null;
}

import { useSelector } from 'react-redux';
import { timeAgo } from '../../../../../core/dateLabels.js';
import { replyHeadline, retrySentence } from '../../../../../core/nudges/nudgeWords.js';
import { isAwayOn } from '../../../../../core/progress/presence.js';
import { selectIsOnline, selectNow, selectToday } from '../../../store/deviceSlice.js';
import { selectNextTryAt, selectOthersNudge } from '../../../store/notifications/nudgeSelectors.js';
import { selectName, selectRecord } from '../../../store/roomSelectors.js';
import Banner from '../../../ui/feedback/Banner.js';
import { HandIcon, HourglassIcon, PlaneIcon, WifiOffIcon } from '../../../ui/icons.js';

export function OfflineCaution() {
  if (useSelector(selectIsOnline)) return null;
  return (
    <Banner tone="warning" icon={WifiOffIcon} text="You’re offline. A nudge needs a connection." />
  );
}

/** What is worth knowing before sending, so that people do not pile on. */
export default function NudgeCautions({ toId }) {
  const now = useSelector(selectNow);
  const today = useSelector(selectToday);
  const person = useSelector((state) => selectRecord(state, 'people', toId));
  const retryAt = useSelector((state) => selectNextTryAt(state, toId));
  const other = useSelector((state) => selectOthersNudge(state, toId));
  const otherName = useSelector((state) => selectName(state, other?.fromId));
  if (!person) return null;

  const { displayName: name, awayUntil: until } = person;
  const cautions = [
    [retryAt && `You nudged ${name} lately. ${retrySentence(retryAt, today)}`, HourglassIcon],
    [
      isAwayOn(person, today) && `${replyHeadline(name, { reply: 'away', until }, today)}.`,
      PlaneIcon,
    ],
    [other && `${otherName} nudged ${name} ${timeAgo(other.createdAt, now)}.`, HandIcon],
  ];
  return (
    <>
      <OfflineCaution />
      {cautions.map(
        ([text, icon]) => text && <Banner key={text} tone="warning" icon={icon} text={text} />,
      )}
    </>
  );
}

import { memo } from 'react';
import { useSelector } from 'react-redux';
import { timeAgo } from '../../../../core/dateLabels.js';
import { selectNow } from '../../store/deviceSlice.js';
import { selectName } from '../../store/roomSelectors.js';
import { selectUserId } from '../../store/sessionSlice.js';
import {
  CalendarClockIcon,
  CalendarIcon,
  CircleCheckIcon,
  HandIcon,
  InfoIcon,
  LinkIcon,
  ListPlusIcon,
  UserPlusIcon,
} from '../../ui/icons.js';
import DeedRow from '../shared/DeedRow.js';

const MARKS = {
  joined: { icon: UserPlusIcon },
  todo_created: { icon: ListPlusIcon },
  todo_done: { icon: CircleCheckIcon, tone: 'success' },
  event_created: { icon: CalendarIcon },
  resource_added: { icon: LinkIcon },
  replanned: { icon: CalendarClockIcon },
  nudge: { icon: HandIcon },
};
// For a kind of entry that is newer than this app.
const PLAIN_MARK = { icon: InfoIcon };

function selectDeed(state, { type, targetId, text }) {
  if (type !== 'nudge') return text;
  return `nudged ${targetId === selectUserId(state) ? 'you' : selectName(state, targetId)}`;
}

function FeedRow({ entry, ...placeProps }) {
  const deed = useSelector((state) => selectDeed(state, entry));
  const when = useSelector((state) => timeAgo(entry.createdAt, selectNow(state)));
  return (
    <DeedRow
      testID="feed-entry"
      actorId={entry.actorId}
      deed={deed}
      mark={MARKS[entry.type] ?? PLAIN_MARK}
      when={when}
      todoId={entry.targetId}
      {...placeProps}
    />
  );
}

export default memo(FeedRow);

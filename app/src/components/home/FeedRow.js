import { memo } from 'react';
import { useSelector } from 'react-redux';
import { timeAgo } from '../../../../core/dateLabels.js';
import { nameList } from '../../../../core/nudges/nudgeWords.js';
import { selectNow } from '../../store/deviceSlice.js';
import { selectNudgedIds } from '../../store/feedSelectors.js';
import { selectName, selectRecord } from '../../store/roomSelectors.js';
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
import CheerButton from '../nudges/CheerButton.js';
import PhotoThumbnail from '../photos/PhotoThumbnail.js';
import RoutineFeedRow from '../routines/RoutineFeedRow.js';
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

function selectDeed(state, entry) {
  if (entry.type !== 'nudge') return entry.text;
  const myId = selectUserId(state);
  const ids = selectNudgedIds(state, entry).sort((a, b) => (b === myId) - (a === myId));
  return `nudged ${nameList(ids.map((id) => (id === myId ? 'you' : selectName(state, id))))}`;
}

// Read from the to-do, since an entry never changes and its photo may come later.
const selectProof = (state, { type, targetId }) =>
  type === 'todo_done' ? selectRecord(state, 'todos', targetId)?.photoKeys.at(-1) : undefined;

function FeedRow({ entry, ...placeProps }) {
  const deed = useSelector((state) => selectDeed(state, entry));
  const todoTitle = useSelector((state) => selectRecord(state, 'todos', entry.targetId)?.title);
  const when = useSelector((state) => timeAgo(entry.createdAt, selectNow(state)));
  const photoKey = useSelector((state) => selectProof(state, entry));
  const routine = useSelector((state) => selectRecord(state, 'routines', entry.targetId));
  if (entry.type === 'routine_day' && routine) {
    return <RoutineFeedRow testID="feed-entry" entry={entry} routine={routine} {...placeProps} />;
  }
  return (
    <DeedRow
      testID="feed-entry"
      actorId={entry.actorId}
      deed={deed}
      mark={MARKS[entry.type] ?? PLAIN_MARK}
      when={when}
      todoId={entry.targetId}
      right={<PhotoThumbnail photoKey={photoKey} size={56} />}
      action={
        entry.type === 'todo_done' && (
          <CheerButton compact deed={{ todoId: entry.targetId }} subject={todoTitle} />
        )
      }
      {...placeProps}
    />
  );
}

export default memo(FeedRow);

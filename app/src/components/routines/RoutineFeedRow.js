import { shallowEqual, useSelector } from 'react-redux';
import { entryOn, whoDid } from '../../../../core/routines/log.js';
import { dayLabel, deedOfDay } from '../../../../core/routines/routineWords.js';
import { selectToday } from '../../store/deviceSlice.js';
import { selectDayNote } from '../../store/olderNotesSlice.js';
import { selectRoomState } from '../../store/roomSelectors.js';
import { RepeatIcon } from '../../ui/icons.js';
import Row from '../../ui/layout/Row.js';
import CheerButton from '../nudges/CheerButton.js';
import PhotoThumbnail from '../photos/PhotoThumbnail.js';
import DeedRow from '../shared/DeedRow.js';
import { useOlderNotes } from './day/useDayNote.js';
import { useOpenRoutine } from './useOpenRoutine.js';

const MARK = { icon: RepeatIcon, tone: 'success' };
const MOST_PHOTOS = 2;

/** Null for each photo that has yet to be fetched. */
function selectPhotoKeys(state, { id: routineId, roomId }, date, userIds) {
  return userIds
    .map((userId) => ({ routineId, userId, date }))
    .filter((day) => entryOn(selectRoomState(state, roomId), day).hasPhoto)
    .slice(0, MOST_PHOTOS)
    .map((day) => selectDayNote(state, roomId, day).photoKey);
}

/** The feed's one entry for a routine's day, with its people and photos as they are now. */
export default function RoutineFeedRow({ entry: { actorId, date }, routine, ...rowProps }) {
  const openRoutine = useOpenRoutine();
  const today = useSelector(selectToday);
  const didIds = useSelector(
    (state) => whoDid(selectRoomState(state), routine.id, date),
    shallowEqual,
  );
  const firstId = didIds.includes(actorId) ? actorId : didIds[0];
  const otherIds = didIds.filter((id) => id !== firstId);
  const deed = useSelector((state) => deedOfDay(selectRoomState(state), routine, otherIds));
  const photoKeys = useSelector(
    (state) => selectPhotoKeys(state, routine, date, didIds),
    shallowEqual,
  );
  useOlderNotes(routine.id, date, photoKeys.includes(null));

  const photos = [...new Set(photoKeys.filter(Boolean))].map((key) => (
    <PhotoThumbnail key={key} photoKey={key} size={44} />
  ));
  return (
    <DeedRow
      {...rowProps}
      actorId={firstId}
      deed={deed}
      mark={MARK}
      when={dayLabel(date, today)}
      right={photos.length > 0 && <Row gap={4}>{photos}</Row>}
      isWide={photos.length > 1}
      action={
        <CheerButton
          compact
          deed={{ routineId: routine.id, date, toIds: didIds }}
          subject={`${routine.title}, ${dayLabel(date, today)}`}
        />
      }
      onPress={() => openRoutine(routine, date)}
    />
  );
}

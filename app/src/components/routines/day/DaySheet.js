import { useSelector } from 'react-redux';
import { dayLabel, dayStateLabel } from '../../../../../core/routines/routineWords.js';
import { selectToday } from '../../../store/deviceSlice.js';
import { selectName } from '../../../store/roomSelectors.js';
import { selectUserId } from '../../../store/sessionSlice.js';
import AppText from '../../../ui/AppText.js';
import Sheet from '../../../ui/overlays/Sheet.js';
import CheerButton from '../../nudges/CheerButton.js';
import CheeredBy from '../../nudges/CheeredBy.js';
import DayPhoto from './DayPhoto.js';
import MissingNote from './MissingNote.js';
import { useDayNote } from './useDayNote.js';

/** Someone's day, to look at. `day` is what describeDay gives. */
export default function DaySheet({ routine, userId, day, onClose }) {
  const name = useSelector((state) => selectName(state, userId));
  const myId = useSelector(selectUserId);
  const today = useSelector(selectToday);
  const { note, photoKey, isMissing, ...loading } = useDayNote(routine, userId, day.date);
  const subtitle = `${dayLabel(day.date, today)} · ${dayStateLabel(day)}`;

  return (
    <Sheet title={name} subtitle={subtitle} onClose={onClose}>
      {isMissing && <MissingNote {...loading} />}
      {photoKey && <DayPhoto photoKey={photoKey} width="60%" onLeave={onClose} />}
      <AppText selectable>{note}</AppText>
      {!isMissing && !note && !photoKey && <AppText tone="muted">No note or photo.</AppText>}
      <CheerButton
        deed={{ routineId: routine.id, date: day.date, toIds: [userId] }}
        subject={name}
      />
      {userId === myId && <CheeredBy targetId={routine.id} date={day.date} />}
    </Sheet>
  );
}

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { dayLabel, dayStateLabel } from '../../../../../core/routines/routineWords.js';
import { dayNote, routineDaySchema } from '../../../../../core/schemas/routine.js';
import { selectToday } from '../../../store/deviceSlice.js';
import { selectMyDay } from '../../../store/routineSelectors.js';
import { selectUserId } from '../../../store/sessionSlice.js';
import Button from '../../../ui/Button.js';
import Banner from '../../../ui/feedback/Banner.js';
import FormSheet from '../../../ui/forms/FormSheet.js';
import FormTextField from '../../../ui/forms/FormTextField.js';
import { CameraIcon } from '../../../ui/icons.js';
import Row from '../../../ui/layout/Row.js';
import CheeredBy from '../../nudges/CheeredBy.js';
import PhotoPicker from '../../photos/PhotoPicker.js';
import { useMyRoutineDay } from '../useMyRoutineDay.js';
import DayPhoto from './DayPhoto.js';
import MissingNote from './MissingNote.js';
import { useDayNote } from './useDayNote.js';

const noteSchema = routineDaySchema.pick(['note']);

/** My own day, while it can still be changed. A photo is saved at once; the note, with any button. */
export default function MyDaySheet({ routine, date, onClose }) {
  const myId = useSelector(selectUserId);
  const today = useSelector(selectToday);
  const day = useSelector((state) => selectMyDay(state, routine, date), shallowEqual);
  const { note, photoKey, isMissing, ...loading } = useDayNote(routine, myId, date);
  const { set, skip, addPhoto } = useMyRoutineDay(routine, date);
  // The note that typing began from. Until then, the field follows the stored one.
  const [typedOver, setTypedOver] = useState(null);
  const openingNote = typedOver ?? note;
  if (!day) return null;

  const isMarked = day.state === 'done' || day.state === 'skipped';

  function finish(save, values, state) {
    const isEdited = dayNote.cast(values.note, { assert: false }) !== openingNote;
    const fields = { state, ...(isEdited && { note: values.note, baseNote: note }) };
    if ((!state && !isEdited) || save(fields)) onClose();
  }

  const handlePick = (uri) => addPhoto(uri, isMarked && { state: undefined });
  const otherMarks = [
    { title: 'Skip today', save: skip, state: 'skipped', isOffered: !isMarked && date === today },
    { title: 'Mark as done', save: set, state: 'done', isOffered: day.state === 'skipped' },
    { title: 'Don’t skip', save: set, state: 'open', isOffered: day.state === 'skipped' },
    { title: 'Mark as not done', save: set, state: 'open', isOffered: day.state === 'done' },
  ].filter(({ isOffered }) => isOffered);

  return (
    <FormSheet
      title={routine.title}
      subtitle={`${dayLabel(date, today)} · ${dayStateLabel(day)}`}
      submitTitle={isMarked ? 'Save' : date === today ? 'Mark as done' : 'Fill in as done'}
      initialValues={{ note: openingNote }}
      enableReinitialize
      validationSchema={noteSchema}
      onSubmit={async (values) => finish(set, values, isMarked ? undefined : 'done')}
      onClose={onClose}
    >
      {({ values }) => (
        <>
          <CheeredBy targetId={routine.id} date={date} />
          {isMissing && <MissingNote {...loading} />}
          {photoKey && (
            <DayPhoto photoKey={photoKey} width={96} onRemove={() => set({ photoKey: null })} />
          )}
          {!day.hasPhoto && (
            <PhotoPicker title="Add photo" onPick={handlePick}>
              {({ openMenu, isBusy }) => (
                <Button
                  variant="secondary"
                  title="Add photo"
                  icon={CameraIcon}
                  busy={isBusy}
                  onPress={openMenu}
                />
              )}
            </PhotoPicker>
          )}
          {!(day.hasNote && !note) && (
            <FormTextField
              name="note"
              label="Note (optional)"
              multiline
              eager
              onChange={() => setTypedOver(openingNote)}
            />
          )}
          {note !== openingNote && (
            <Banner
              tone="warning"
              title="Saving replaces this, from your other device"
              text={note || 'No note'}
            />
          )}
          {otherMarks.length > 0 && (
            <Row wrap>
              {otherMarks.map(({ title, save, state }) => (
                <Button
                  key={title}
                  small
                  variant="plain"
                  title={title}
                  onPress={() => finish(save, values, state)}
                  style={styles.other}
                />
              ))}
            </Row>
          )}
        </>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  other: { flexGrow: 1 },
});

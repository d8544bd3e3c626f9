import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { pick } from '../../../../../core/lists.js';
import { routineFields } from '../../../../../core/schemas/routine.js';
import { changedRoutineFields } from '../../../../../core/writes/undoRoutines.js';
import { selectToday } from '../../../store/deviceSlice.js';
import { selectRoom } from '../../../store/roomSelectors.js';
import Button from '../../../ui/Button.js';
import Banner from '../../../ui/feedback/Banner.js';
import FormDateField from '../../../ui/forms/FormDateField.js';
import FormSheet from '../../../ui/forms/FormSheet.js';
import FormTextField from '../../../ui/forms/FormTextField.js';
import { CameraIcon, TrashIcon } from '../../../ui/icons.js';
import Row from '../../../ui/layout/Row.js';
import ConfirmModal from '../../../ui/overlays/ConfirmModal.js';
import SwitchRow from '../../../ui/SwitchRow.js';
import { useSave } from '../../shared/useSave.js';
import { useSaveWithUndo } from '../../shared/useSaveWithUndo.js';
import PeopleField from './PeopleField.js';
import ScheduleField, { WORKING_DAYS } from './ScheduleField.js';

const blankRoutine = (room, today) => ({
  title: '',
  ...WORKING_DAYS,
  memberIds: null,
  startDate: today < room.startDate ? room.startDate : today,
  endDate: null,
  wantsPhoto: false,
});

/** Edits `routine` as it was when the sheet opened, or without one, adds a routine. */
export default function RoutineSheet({ routine, onDeleted, onClose }) {
  const save = useSave();
  const saveWithUndo = useSaveWithUndo();
  const room = useSelector(selectRoom);
  const today = useSelector(selectToday);
  const [opened] = useState(routine ?? blankRoutine(room, today));
  const [isDeleting, setIsDeleting] = useState(false);
  const hasBegun = Boolean(routine) && routine.startDate < today;

  function saveEdits(values) {
    const fields = changedRoutineFields(opened, values);
    const body = pick(values, fields);
    const words = {
      title: 'Routine changed',
      text: hasBegun ? 'Past days stay as they were.' : '',
    };
    return fields.length === 0 || saveWithUndo('routine.update', { id: routine.id, body }, words);
  }

  async function handleSubmit(values, { setErrors }) {
    if (routine ? saveEdits(values) : save('routine.create', { body: values }, setErrors))
      onClose();
  }

  function handleDelete() {
    onDeleted();
    save('routine.remove', { id: routine.id });
  }

  return (
    <FormSheet
      title={routine ? 'Edit routine' : 'New routine'}
      initialValues={opened}
      validationSchema={routineFields}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      {({ values, setFieldValue }) => (
        <>
          {room?.endDate < today && (
            <Banner tone="warning" text="The room has ended. Move its end date for this to run." />
          )}
          <FormTextField
            name="title"
            label="Title"
            placeholder="Learn 30 words"
            autoFocus={!routine}
            eager
          />
          <ScheduleField />
          <PeopleField />
          <Row wrap style={styles.dates}>
            {!hasBegun && (
              <FormDateField
                name="startDate"
                label="From"
                today={today}
                min={today}
                max={room?.endDate}
                style={styles.date}
              />
            )}
            <FormDateField
              name="endDate"
              label="Until"
              placeholder="Room’s end"
              clearable
              today={today}
              min={hasBegun ? today : values.startDate}
              max={room?.endDate}
              style={styles.date}
            />
          </Row>
          <SwitchRow
            icon={CameraIcon}
            title="With a photo"
            value={values.wantsPhoto}
            onChange={(wantsPhoto) => setFieldValue('wantsPhoto', wantsPhoto)}
            amongFields
          />
          {routine && (
            <Button
              small
              title="Delete routine"
              variant="dangerPlain"
              icon={TrashIcon}
              onPress={() => setIsDeleting(true)}
            />
          )}
          <ConfirmModal
            visible={isDeleting}
            title="Delete this routine?"
            text="Everyone’s days, notes and photos go with it. To keep them, give it an end date instead."
            confirmTitle="Delete"
            danger
            onConfirm={handleDelete}
            onClose={() => setIsDeleting(false)}
          />
        </>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  dates: { alignItems: 'flex-start' },
  date: { flexGrow: 1, flexBasis: 160 },
});

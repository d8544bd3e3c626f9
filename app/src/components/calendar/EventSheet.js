import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ownTimes } from '../../../../core/events/ownTimes.js';
import { newEventSchema } from '../../../../core/schemas/event.js';
import { deviceTimeZone } from '../../../../core/timeZones.js';
import { selectHasFollowing } from '../../store/calendarSelectors.js';
import { selectToday } from '../../store/deviceSlice.js';
import { selectRecord } from '../../store/roomSelectors.js';
import { useSave } from '../shared/useSave.js';
import Banner from '../../ui/feedback/Banner.js';
import Button from '../../ui/Button.js';
import ChipGroup from '../../ui/forms/ChipGroup.js';
import FormDateField from '../../ui/forms/FormDateField.js';
import FormSheet from '../../ui/forms/FormSheet.js';
import FormTextField from '../../ui/forms/FormTextField.js';
import { TrashIcon } from '../../ui/icons.js';
import ConfirmModal from '../../ui/overlays/ConfirmModal.js';
import { changedFields } from '../../utils/changedFields.js';
import EventNoteField, { cleanNote } from './EventNoteField.js';
import EventRepeatFields from './EventRepeatFields.js';
import EventTimeFields from './EventTimeFields.js';

const SCOPES = [
  { value: false, title: 'This event' },
  { value: true, title: 'All that follow too' },
];

function formValues({ title = '', date, allDay = false, startTime, endTime, note = '' }) {
  return {
    title,
    date,
    allDay,
    startTime: startTime ?? '09:00',
    endTime: endTime ?? '10:00',
    note,
    repeatUntil: null,
  };
}

/** Edits `event` as it was when the sheet opened. One with only a date is new. */
export default function EventSheet({ event, onSaved, onClose }) {
  const save = useSave();
  const today = useSelector(selectToday);
  const [isDeleting, setIsDeleting] = useState(false);
  const [baseNote, setBaseNote] = useState(event.note);
  const [wantsFollowing, setWantsFollowing] = useState(false);
  const { id } = event;
  const timeZone = id ? event.timeZone : deviceTimeZone();
  const stored = useSelector((state) => selectRecord(state, 'events', id));
  const isDeleted = Boolean(id) && !stored;
  const hasFollowing = useSelector((state) => selectHasFollowing(state, stored ?? {}));
  const andFollowing = hasFollowing && wantsFollowing;

  function edits(fields) {
    const body = changedFields(
      { ...event, note: baseNote },
      { ...fields, note: cleanNote(fields.note) },
    );
    return { ...body, ...('note' in body && { baseNote }), ...(andFollowing && { andFollowing }) };
  }

  async function handleSubmit({ repeatUntil, ...values }, { setErrors }) {
    const fields = values.allDay ? { ...values, startTime: null, endTime: null } : values;
    const write = stored
      ? save('event.update', { id, body: edits(fields) }, setErrors)
      : save('event.create', { body: { ...fields, timeZone, repeatUntil } }, setErrors);
    if (!write) return;
    onClose();
    onSaved(ownTimes({ ...fields, timeZone }).date);
  }

  function handleDelete() {
    save(andFollowing ? 'event.removeFollowing' : 'event.remove', { id });
    onClose();
  }

  return (
    <FormSheet
      title={id ? 'Edit event' : 'New event'}
      submitTitle={isDeleted ? 'Add it again' : 'Save'}
      initialValues={formValues(event)}
      validationSchema={newEventSchema}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      {isDeleted && <Banner tone="warning" text="This event has been deleted" />}
      {hasFollowing && (
        <ChipGroup
          label="Repeats weekly. Change or delete"
          options={SCOPES}
          value={wantsFollowing}
          onChange={setWantsFollowing}
        />
      )}
      <FormTextField name="title" label="Title" autoFocus={!id} eager />
      <FormDateField name="date" label="Date" today={today} />
      <EventTimeFields timeZone={timeZone} />
      {!id && <EventRepeatFields today={today} />}
      <EventNoteField base={baseNote} stored={stored?.note} onSeen={setBaseNote} />
      {stored && (
        <Button
          small
          title={andFollowing ? 'Delete these events' : 'Delete event'}
          variant="dangerPlain"
          icon={TrashIcon}
          onPress={() => setIsDeleting(true)}
        />
      )}
      <ConfirmModal
        visible={isDeleting}
        title={andFollowing ? 'Delete this event and all that follow?' : 'Delete this event?'}
        text={`“${event.title}” will be deleted for everyone in the room.`}
        confirmTitle="Delete"
        danger
        onConfirm={handleDelete}
        onClose={() => setIsDeleting(false)}
      />
    </FormSheet>
  );
}

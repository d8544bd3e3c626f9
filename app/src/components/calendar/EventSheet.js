import { useState } from 'react';
import { useSelector } from 'react-redux';
import { eventSchema } from '../../../../core/schemas/event.js';
import { selectToday } from '../../store/deviceSlice.js';
import { selectRecord } from '../../store/roomSelectors.js';
import { useSave } from '../shared/useSave.js';
import Banner from '../../ui/feedback/Banner.js';
import Button from '../../ui/Button.js';
import FormDateField from '../../ui/forms/FormDateField.js';
import FormSheet from '../../ui/forms/FormSheet.js';
import FormTextField from '../../ui/forms/FormTextField.js';
import { TrashIcon } from '../../ui/icons.js';
import ConfirmModal from '../../ui/overlays/ConfirmModal.js';
import { changedFields } from '../../utils/changedFields.js';
import EventNoteField, { cleanNote } from './EventNoteField.js';
import EventTimeFields from './EventTimeFields.js';

function formValues({ title = '', date, allDay = false, startTime, endTime, note = '' }) {
  return {
    title,
    date,
    allDay,
    startTime: startTime ?? '09:00',
    endTime: endTime ?? '10:00',
    note,
  };
}

/** Edits `event` as it was when the sheet opened. One with only a date is new. */
export default function EventSheet({ event, onSaved, onClose }) {
  const save = useSave();
  const today = useSelector(selectToday);
  const [isDeleting, setIsDeleting] = useState(false);
  const [baseNote, setBaseNote] = useState(event.note);
  const { id } = event;
  const stored = useSelector((state) => selectRecord(state, 'events', id));
  const isDeleted = Boolean(id) && !stored;

  function edits(fields) {
    const body = changedFields(
      { ...event, note: baseNote },
      { ...fields, note: cleanNote(fields.note) },
    );
    return 'note' in body ? { ...body, baseNote } : body;
  }

  async function handleSubmit(values, { setErrors }) {
    const fields = values.allDay ? { ...values, startTime: null, endTime: null } : values;
    const write = stored
      ? save('event.update', { id, body: edits(fields) }, setErrors)
      : save('event.create', { body: fields }, setErrors);
    if (!write) return;
    onClose();
    onSaved(values.date);
  }

  function handleDelete() {
    save('event.remove', { id });
    onClose();
  }

  return (
    <FormSheet
      title={id ? 'Edit event' : 'New event'}
      submitTitle={isDeleted ? 'Add it again' : 'Save'}
      initialValues={formValues(event)}
      validationSchema={eventSchema}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      {isDeleted && <Banner tone="warning" text="This event has been deleted" />}
      <FormTextField name="title" label="Title" autoFocus={!id} eager />
      <FormDateField name="date" label="Date" today={today} />
      <EventTimeFields />
      <EventNoteField base={baseNote} stored={stored?.note} onSeen={setBaseNote} />
      {stored && (
        <Button
          small
          title="Delete event"
          variant="dangerPlain"
          icon={TrashIcon}
          onPress={() => setIsDeleting(true)}
        />
      )}
      <ConfirmModal
        visible={isDeleting}
        title="Delete this event?"
        text={`“${event.title}” will be deleted for everyone in the room.`}
        confirmTitle="Delete"
        danger
        onConfirm={handleDelete}
        onClose={() => setIsDeleting(false)}
      />
    </FormSheet>
  );
}

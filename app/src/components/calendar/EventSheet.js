import { useState } from 'react';
import { useSelector } from 'react-redux';
import { eventSchema } from '../../../../core/schemas/event.js';
import { selectToday } from '../../store/deviceSlice.js';
import { useSave } from '../shared/useSave.js';
import Button from '../../ui/Button.js';
import FormDateField from '../../ui/forms/FormDateField.js';
import FormSheet from '../../ui/forms/FormSheet.js';
import FormTextField from '../../ui/forms/FormTextField.js';
import { TrashIcon } from '../../ui/icons.js';
import ConfirmModal from '../../ui/overlays/ConfirmModal.js';
import { changedFields } from '../../utils/changedFields.js';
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
  const { id } = event;

  async function handleSubmit(values, { setErrors }) {
    const fields = values.allDay ? { ...values, startTime: null, endTime: null } : values;
    const write = id
      ? save('event.update', { id, body: changedFields(event, fields) }, setErrors)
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
      initialValues={formValues(event)}
      validationSchema={eventSchema}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <FormTextField name="title" label="Title" autoFocus={!id} eager />
      <FormDateField name="date" label="Date" today={today} />
      <EventTimeFields />
      <FormTextField name="note" label="Note (optional)" multiline eager />
      {id && (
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

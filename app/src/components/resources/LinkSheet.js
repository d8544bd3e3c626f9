import { useState } from 'react';
import { linkFormSchema } from '../../../../core/schemas/link.js';
import { useSave } from '../shared/useSave.js';
import FormSheet from '../../ui/forms/FormSheet.js';
import FormTextField from '../../ui/forms/FormTextField.js';
import { changedFields } from '../../utils/changedFields.js';
import AddressField from './AddressField.js';
import FolderField from './FolderField.js';
import RoomField from './share/RoomField.js';

/** Edits `link`, or saves it if it has no id yet. `onSaved` receives the write. */
export default function LinkSheet({ title, link, asksForRoom, onSaved, onClose }) {
  const save = useSave();
  const { id, roomId, folderId, url = '' } = link;
  const [initialValues] = useState({ roomId, folderId, url, title: link.title });

  async function handleSubmit(values, { setErrors }) {
    const write = id
      ? save('resource.update', { id, body: changedFields(initialValues, values) }, setErrors)
      : save('resource.create', { roomId: values.roomId, body: values }, setErrors);
    if (!write) return;
    onClose();
    onSaved?.(write);
  }

  return (
    <FormSheet
      title={title}
      initialValues={initialValues}
      validationSchema={linkFormSchema}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      {id && <FormTextField name="title" label="Title" next="url" eager />}
      <AddressField autoFocus={!url} />
      {asksForRoom && <RoomField />}
      <FolderField />
    </FormSheet>
  );
}

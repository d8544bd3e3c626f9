import { folderSchema } from '../../../../core/schemas/link.js';
import { useSave } from '../shared/useSave.js';
import FormSheet from '../../ui/forms/FormSheet.js';
import FormTextField from '../../ui/forms/FormTextField.js';

/** Renames `folder`, or without one makes a new one and gives its id to `onSaved`. */
export default function FolderSheet({ folder, roomId, onSaved, onClose }) {
  const save = useSave();

  async function handleSubmit(body, { setErrors }) {
    const type = folder ? 'folder.update' : 'folder.create';
    const write = save(type, { roomId, id: folder?.id, body }, setErrors);
    if (!write) return;
    onClose();
    onSaved?.(write.id);
  }

  return (
    <FormSheet
      title={folder ? 'Rename folder' : 'New folder'}
      submitTitle={folder ? 'Save' : 'Create folder'}
      initialValues={{ name: folder?.name ?? '' }}
      validationSchema={folderSchema}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <FormTextField name="name" label="Folder name" autoFocus submits eager />
    </FormSheet>
  );
}

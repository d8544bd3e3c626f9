import { useSelector } from 'react-redux';
import { folderSchema } from '../../../../core/schemas/link.js';
import { selectFolders } from '../../store/linkSelectors.js';
import { takenNameErrors } from '../shared/forms/takenName.js';
import { useSave } from '../shared/useSave.js';
import FormSheet from '../../ui/forms/FormSheet.js';
import FormTextField from '../../ui/forms/FormTextField.js';

/** Renames `folder`, or without one makes a new one and gives its id to `onSaved`. */
export default function FolderSheet({ folder, roomId, onSaved, onClose }) {
  const save = useSave();
  const folders = useSelector((state) => selectFolders(state, roomId));

  async function handleSubmit(body, { setErrors }) {
    const taken = takenNameErrors('folder', folders, { ...body, id: folder?.id });
    if (taken) return setErrors(taken);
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

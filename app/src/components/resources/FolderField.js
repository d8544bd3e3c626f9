import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectFolders } from '../../store/linkSelectors.js';
import SelectField from '../../ui/forms/SelectField.js';
import { useChoiceField } from '../../ui/forms/useChoiceField.js';
import { FolderIcon, PlusIcon } from '../../ui/icons.js';
import OptionSheet from '../../ui/overlays/OptionSheet.js';
import FolderSheet from './FolderSheet.js';

export default function FolderField() {
  const { roomId } = useFormikContext().values;
  const folders = useSelector((state) => selectFolders(state, roomId));
  const { value, error, onChange } = useChoiceField('folderId');
  const [open, setOpen] = useState(null);
  const handleClose = () => setOpen(null);

  return (
    <>
      <SelectField
        label="Folder"
        text={folders.find(({ id }) => id === value)?.name}
        error={error}
        onPress={() => setOpen('list')}
      />
      <OptionSheet
        visible={open === 'list'}
        title="Choose a folder"
        options={[
          ...folders.map(({ id, name }) => ({ value: id, title: name, icon: FolderIcon })),
          { title: 'New folder', icon: PlusIcon, onPress: () => setOpen('new') },
        ]}
        value={value}
        onSelect={onChange}
        onClose={handleClose}
      />
      {open === 'new' && <FolderSheet roomId={roomId} onSaved={onChange} onClose={handleClose} />}
    </>
  );
}

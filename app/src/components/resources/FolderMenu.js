import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { plural } from '../../../../core/text.js';
import { selectLinksIn } from '../../store/linkSelectors.js';
import { useSave } from '../shared/useSave.js';
import IconButton from '../../ui/IconButton.js';
import { EllipsisIcon, PencilIcon, TrashIcon } from '../../ui/icons.js';
import ConfirmModal from '../../ui/overlays/ConfirmModal.js';
import OptionSheet from '../../ui/overlays/OptionSheet.js';
import FolderSheet from './FolderSheet.js';

export default function FolderMenu({ folder }) {
  const save = useSave();
  const navigation = useNavigation();
  const count = useSelector((state) => selectLinksIn(state, folder.id).length);
  const [open, setOpen] = useState(null);
  const handleClose = () => setOpen(null);
  const contents = count > 0 ? ` and its ${plural(count, 'link')}` : '';

  function handleDelete() {
    navigation.goBack();
    save('folder.remove', { id: folder.id });
  }

  return (
    <>
      <IconButton icon={EllipsisIcon} label="Folder options" onPress={() => setOpen('menu')} />
      <OptionSheet
        visible={open === 'menu'}
        title={folder.name}
        options={[
          { title: 'Rename folder', icon: PencilIcon, onPress: () => setOpen('rename') },
          {
            title: 'Delete folder',
            icon: TrashIcon,
            danger: true,
            onPress: () => setOpen('delete'),
          },
        ]}
        onClose={handleClose}
      />
      {open === 'rename' && <FolderSheet folder={folder} onClose={handleClose} />}
      <ConfirmModal
        visible={open === 'delete'}
        title="Delete this folder?"
        text={`“${folder.name}”${contents} will be deleted for everyone in the room.`}
        confirmTitle="Delete"
        danger
        onConfirm={handleDelete}
        onClose={handleClose}
      />
    </>
  );
}

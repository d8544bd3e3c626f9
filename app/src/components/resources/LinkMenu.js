import { useSave } from '../shared/useSave.js';
import { copyText } from '../../ui/sharing/copyText.js';
import { CopyIcon, PencilIcon, TrashIcon } from '../../ui/icons.js';
import ConfirmModal from '../../ui/overlays/ConfirmModal.js';
import OptionSheet from '../../ui/overlays/OptionSheet.js';
import LinkSheet from './LinkSheet.js';

/** The options of one link and what they lead to. `step` is 'menu', 'edit', 'delete' or null. */
export default function LinkMenu({ link, step, onStep }) {
  const save = useSave();
  const handleClose = () => onStep(null);
  return (
    <>
      <OptionSheet
        visible={step === 'menu'}
        title={link.title}
        options={[
          { title: 'Copy link', icon: CopyIcon, onPress: () => copyText(link.url, 'Link copied') },
          { title: 'Edit link', icon: PencilIcon, onPress: () => onStep('edit') },
          { title: 'Delete link', icon: TrashIcon, danger: true, onPress: () => onStep('delete') },
        ]}
        onClose={handleClose}
      />
      {step === 'edit' && <LinkSheet title="Edit link" link={link} onClose={handleClose} />}
      <ConfirmModal
        visible={step === 'delete'}
        title="Delete this link?"
        text={`“${link.title}” will be deleted for everyone in the room.`}
        confirmTitle="Delete"
        danger
        onConfirm={() => save('resource.remove', { id: link.id })}
        onClose={handleClose}
      />
    </>
  );
}

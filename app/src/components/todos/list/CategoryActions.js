import { useState } from 'react';
import { useSelector } from 'react-redux';
import { plural } from '../../../../../core/text.js';
import { selectRecord } from '../../../store/roomSelectors.js';
import { selectTodosIn } from '../../../store/todoSelectors.js';
import { useSave } from '../../shared/useSave.js';
import { PencilIcon, TrashIcon } from '../../../ui/icons.js';
import ListRow from '../../../ui/layout/ListRow.js';
import ConfirmModal from '../../../ui/overlays/ConfirmModal.js';
import Sheet from '../../../ui/overlays/Sheet.js';
import CategoryNameSheet from './CategoryNameSheet.js';
import { useLastSeen } from '../../shared/useLastSeen.js';

/** A category's menu, then the sheet or question that the choice needs. */
export default function CategoryActions({ categoryId, onClose }) {
  const save = useSave();
  const [step, setStep] = useState('menu');
  const category = useLastSeen(
    useSelector((state) => selectRecord(state, 'categories', categoryId)),
  );
  const count = useSelector((state) => selectTodosIn(state, categoryId).length);
  if (!category) return null;

  if (step === 'rename') return <CategoryNameSheet category={category} onClose={onClose} />;
  if (step === 'delete') {
    return (
      <ConfirmModal
        visible
        danger
        title={`Delete “${category.name}”?`}
        text={count ? `Its ${plural(count, 'to-do')} will move to Uncategorised.` : 'It is empty.'}
        confirmTitle="Delete"
        onConfirm={() => save('category.remove', { id: categoryId })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet flush title={category.name} onClose={onClose}>
      <ListRow icon={PencilIcon} title="Rename" onPress={() => setStep('rename')} />
      <ListRow icon={TrashIcon} title="Delete category" danger onPress={() => setStep('delete')} />
    </Sheet>
  );
}

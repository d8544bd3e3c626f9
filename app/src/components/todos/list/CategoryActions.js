import { useState } from 'react';
import { useSelector } from 'react-redux';
import { longDate } from '../../../../../core/dates.js';
import { deadlineNote } from '../../../../../core/progress/deadlines.js';
import { plural } from '../../../../../core/text.js';
import { selectToday } from '../../../store/deviceSlice.js';
import { selectRecord, selectRoomState } from '../../../store/roomSelectors.js';
import { selectTodosIn } from '../../../store/todoSelectors.js';
import { useReplan } from '../../shared/useReplan.js';
import { useSave } from '../../shared/useSave.js';
import { useSaveWithUndo } from '../../shared/useSaveWithUndo.js';
import { FlagIcon, FlagOffIcon, PencilIcon, TrashIcon } from '../../../ui/icons.js';
import ListRow from '../../../ui/layout/ListRow.js';
import ConfirmModal from '../../../ui/overlays/ConfirmModal.js';
import Sheet from '../../../ui/overlays/Sheet.js';
import DatePickerModal from '../../../ui/pickers/DatePickerModal';
import CategoryNameSheet from './CategoryNameSheet.js';
import { useLastSeen } from '../../shared/useLastSeen.js';

/** A category's menu, then the sheet or question that the choice needs. */
export default function CategoryActions({ categoryId, onClose }) {
  const save = useSave();
  const saveWithUndo = useSaveWithUndo();
  const replan = useReplan();
  const [step, setStep] = useState('menu');
  const category = useLastSeen(
    useSelector((state) => selectRecord(state, 'categories', categoryId)),
  );
  const count = useSelector((state) => selectTodosIn(state, categoryId).length);
  const roomState = useSelector(selectRoomState);
  const today = useSelector(selectToday);
  if (!category) return null;
  const { name, dueDate } = category;

  const setDeadline = (date, words) =>
    saveWithUndo('category.update', { id: categoryId, body: { dueDate: date } }, words);
  function handlePick(date) {
    if (date === dueDate) return;
    const text = deadlineNote(roomState, { id: categoryId, dueDate: date }, today);
    const write = setDeadline(date, { title: `${name} is due on ${longDate(date, today)}`, text });
    if (write) replan.offer({ categoryId, from: dueDate, to: date });
  }
  function handleRemoveDeadline() {
    onClose();
    setDeadline(null, { title: `${name} has no deadline now` });
  }

  if (step === 'rename') return <CategoryNameSheet category={category} onClose={onClose} />;
  if (step === 'deadline') {
    return (
      <DatePickerModal
        visible
        title="Deadline"
        value={dueDate}
        today={today}
        onPick={handlePick}
        onClose={onClose}
      />
    );
  }
  if (step === 'delete') {
    return (
      <ConfirmModal
        visible
        danger
        title={`Delete “${name}”?`}
        text={count ? `Its ${plural(count, 'to-do')} will move to Uncategorised.` : 'It is empty.'}
        confirmTitle="Delete"
        onConfirm={() => save('category.remove', { id: categoryId })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet flush title={name} onClose={onClose}>
      <ListRow
        icon={FlagIcon}
        title={dueDate ? 'Move the deadline' : 'Set a deadline'}
        subtitle={dueDate ? longDate(dueDate, today) : 'One date for everything in it'}
        onPress={() => setStep('deadline')}
      />
      {dueDate && (
        <ListRow icon={FlagOffIcon} title="Remove the deadline" onPress={handleRemoveDeadline} />
      )}
      <ListRow icon={PencilIcon} title="Rename" onPress={() => setStep('rename')} />
      <ListRow icon={TrashIcon} title="Delete category" danger onPress={() => setStep('delete')} />
    </Sheet>
  );
}

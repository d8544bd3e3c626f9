import { useState } from 'react';
import { useSelector } from 'react-redux';
import { shortDate } from '../../../../../core/dates.js';
import { overrunNote } from '../../../../../core/progress/dueDay.js';
import { awayLabel, loadLabel } from '../../../../../core/progress/standingWords.js';
import { selectProgress } from '../../../store/progressSelectors.js';
import { selectRecord, selectRoomState } from '../../../store/roomSelectors.js';
import { selectUserId } from '../../../store/sessionSlice.js';
import { useSave } from '../../shared/useSave.js';
import {
  ArrowRightLeftIcon,
  HandIcon,
  CalendarClockIcon,
  UserCheckIcon,
} from '../../../ui/icons.js';
import ListRow from '../../../ui/layout/ListRow.js';
import OptionSheet from '../../../ui/overlays/OptionSheet.js';
import Sheet from '../../../ui/overlays/Sheet.js';
import DatePickerModal from '../../../ui/pickers/DatePickerModal';
import { showToast } from '../../../ui/feedback/toast.js';
import NudgeSheet from '../../nudges/send/NudgeSheet.js';
import PersonAvatar from '../../shared/PersonAvatar.js';
import { UNASSIGNED_NAME } from '../../shared/unassigned.js';
import { useReassign } from '../../shared/useReassign.js';

function assigneeOptions(progress) {
  const { members, period } = progress;
  const options = members.map((member) => ({
    value: member.id,
    title: member.displayName,
    subtitle: `${loadLabel(member, progress)} open${member.away ? ` · ${awayLabel(member, period.today)}` : ''}`,
    left: <PersonAvatar userId={member.id} />,
  }));
  return [...options, { value: null, title: UNASSIGNED_NAME, left: <PersonAvatar /> }];
}

/** What a teammate can do about an open to-do: a menu, then the sheet that the choice needs. */
export default function WorkActions({ todoId, onClose }) {
  const save = useSave();
  const reassign = useReassign();
  const myId = useSelector(selectUserId);
  const progress = useSelector(selectProgress);
  const roomState = useSelector(selectRoomState);
  const todo = useSelector((state) => selectRecord(state, 'todos', todoId));
  const [step, setStep] = useState('menu');
  if (!todo) return null;
  const { assigneeId, groupId } = todo;
  const { today } = progress.period;

  function handleAssign(to) {
    if (to === assigneeId) return;
    const name = progress.members.find(({ id }) => id === to)?.displayName ?? UNASSIGNED_NAME;
    reassign([{ todo, to }], to === myId ? 'It is yours now' : `Moved to ${name}`);
  }
  function handleTake() {
    onClose();
    handleAssign(myId);
  }
  function handleMoveDate(dueDate) {
    const setDate = (date) =>
      save('todo.update', { roomId: todo.roomId, id: todoId, body: { dueDate: date } });
    const action = { label: 'Undo', onPress: () => setDate(todo.dueDate) };
    const text = overrunNote(roomState, { ...todo, dueDate }, today);
    const title = `${text ? 'Moved to' : 'Now due'} ${shortDate(dueDate, today)}`;
    if (setDate(dueDate)) showToast({ title, text, action });
  }

  if (step === 'nudge') return <NudgeSheet toId={assigneeId} todoId={todoId} onClose={onClose} />;
  if (step === 'assign') {
    return (
      <OptionSheet
        title="Who takes it?"
        options={assigneeOptions(progress)}
        value={assigneeId}
        onSelect={handleAssign}
        onClose={onClose}
      />
    );
  }
  if (step === 'date') {
    return (
      <DatePickerModal
        visible
        title="Due date"
        value={todo.dueDate}
        today={today}
        onPick={handleMoveDate}
        onClose={onClose}
      />
    );
  }

  // A copy of an Everyone to-do is that member's own share: the others have theirs already.
  const isOthers = assigneeId !== myId;
  return (
    <Sheet flush title={todo.title} onClose={onClose}>
      {isOthers && !groupId && (
        <ListRow icon={UserCheckIcon} title="Take this one" onPress={handleTake} />
      )}
      {!groupId && (
        <ListRow
          icon={ArrowRightLeftIcon}
          title={assigneeId ? 'Reassign' : 'Assign'}
          onPress={() => setStep('assign')}
        />
      )}
      <ListRow
        icon={CalendarClockIcon}
        title={todo.dueDate ? 'Move the date' : 'Set a date'}
        subtitle={groupId && 'For everyone'}
        onPress={() => setStep('date')}
      />
      {isOthers && assigneeId && (
        <ListRow icon={HandIcon} title="Nudge about this" onPress={() => setStep('nudge')} />
      )}
    </Sheet>
  );
}

import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectToday } from '../../store/deviceSlice.js';
import { selectRecord } from '../../store/roomSelectors.js';
import { selectUserId } from '../../store/sessionSlice.js';
import {
  ArrowRightLeftIcon,
  CalendarClockIcon,
  HandHelpingIcon,
  HandIcon,
  UserCheckIcon,
} from '../../ui/icons.js';
import ListRow from '../../ui/layout/ListRow.js';
import { closeThen } from '../../ui/overlays/modalTurns.js';
import Sheet from '../../ui/overlays/Sheet.js';
import DatePickerModal from '../../ui/pickers/DatePickerModal';
import NudgeSheet from '../nudges/send/NudgeSheet.js';
import { useAskForHelp } from '../nudges/useAskForHelp.js';
import { useTodoActions } from '../shared/useTodoActions.js';
import TodoAssigneeSheet from './TodoAssigneeSheet.js';

/** What a teammate can do about an open to-do: a menu, then the sheet that the choice needs. */
export default function TodoActions({ todoId, onClose }) {
  const { take, moveDate } = useTodoActions();
  const myId = useSelector(selectUserId);
  const today = useSelector(selectToday);
  const todo = useSelector((state) => selectRecord(state, 'todos', todoId));
  const [step, setStep] = useState('menu');
  // Whose it was when the menu opened. If it changes hands under the menu, taking it says so.
  const [seen] = useState(todo);
  const askForHelp = useAskForHelp(todo);
  if (!todo) return null;
  const { assigneeId, groupId } = todo;

  function handleTake() {
    onClose();
    take(seen);
  }

  if (step === 'nudge') return <NudgeSheet toId={assigneeId} todoId={todoId} onClose={onClose} />;
  if (step === 'assign') return <TodoAssigneeSheet todoId={todoId} onClose={onClose} />;
  if (step === 'date') {
    return (
      <DatePickerModal
        visible
        title="Due date"
        value={todo.dueDate}
        today={today}
        onPick={(dueDate) => moveDate(todo, dueDate)}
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
      {askForHelp && (
        <ListRow
          icon={HandHelpingIcon}
          title="Ask for help"
          onPress={() => closeThen(onClose, askForHelp)}
        />
      )}
    </Sheet>
  );
}

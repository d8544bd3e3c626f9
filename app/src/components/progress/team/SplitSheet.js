import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { dueLabel } from '../../../../../core/dateLabels.js';
import { namedDueDay } from '../../../../../core/progress/dueDay.js';
import { hoursLabel, hoursOf, totalHours } from '../../../../../core/progress/sizes.js';
import { splitPreview } from '../../../../../core/progress/splitEvenly.js';
import { awayLabel, loadLabel } from '../../../../../core/progress/standingWords.js';
import { factsLine, plural } from '../../../../../core/text.js';
import { selectToday } from '../../../store/deviceSlice.js';
import { selectProgress } from '../../../store/progressSelectors.js';
import { selectRoomState } from '../../../store/roomSelectors.js';
import Button from '../../../ui/Button.js';
import Sheet from '../../../ui/overlays/Sheet.js';
import TitleList from '../wrapUp/TitleList.js';
import { useSaveWithUndo } from '../../shared/useSaveWithUndo.js';

export default function SplitSheet({ onClose }) {
  const saveWithUndo = useSaveWithUndo();
  const roomState = useSelector(selectRoomState);
  const progress = useSelector(selectProgress);
  const today = useSelector(selectToday);
  const deal = useMemo(() => splitPreview(roomState, today), [roomState, today]);
  if (!progress) return null;
  const what = plural(deal.length, 'to-do');

  function asItem(todo) {
    const dueDay = namedDueDay(roomState, todo, today);
    const notes = [
      progress.usesSizes && hoursLabel(hoursOf(todo)),
      dueDay && dueLabel(dueDay, today),
    ];
    return { id: todo.id, title: todo.title, note: factsLine(...notes) };
  }
  function changeFor(member, todos) {
    const before = loadLabel(member, progress);
    const load = {
      open: member.open + todos.length,
      hoursOpen: member.hoursOpen + totalHours(todos),
    };
    const change =
      todos.length > 0 ? `${before} → ${loadLabel(load, progress)}` : `stays at ${before}`;
    return `${change} open${member.away ? ` · ${awayLabel(member, today)}` : ''}`;
  }
  function handleApply() {
    onClose();
    const assignments = deal.map(({ todo, to }) => ({ id: todo.id, from: todo.assigneeId, to }));
    saveWithUndo('todo.assignMany', { body: { assignments } }, { title: `${what} shared out` });
  }

  return (
    <Sheet
      title="Split evenly"
      subtitle="By what each person has open, and the days that they are here."
      onClose={onClose}
      footer={
        <Button title={`Assign ${what}`} disabled={deal.length === 0} onPress={handleApply} />
      }
    >
      {progress.members.map((member) => {
        const todos = deal.filter(({ to }) => to === member.id).map(({ todo }) => todo);
        return (
          <TitleList
            key={member.id}
            userId={member.id}
            name={member.displayName}
            detail={changeFor(member, todos)}
            items={todos.map(asItem)}
          />
        );
      })}
    </Sheet>
  );
}

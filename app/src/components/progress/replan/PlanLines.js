import { useState } from 'react';
import { View } from 'react-native';
import { keyOfLine } from '../../../../../core/replan/draft.js';
import { limitName, moveNote, wasNote } from '../../../../../core/replan/planWords.js';
import { byId, nameOf } from '../../../../../core/roomState.js';
import { EVERYONE } from '../../../../../core/schemas/todo.js';
import ShortList from '../../../ui/layout/ShortList.js';
import DatePickerModal from '../../../ui/pickers/DatePickerModal';
import AssigneeSheet from '../../todos/AssigneeSheet.js';
import PlanLine from './PlanLine.js';

const FIRST_LINES = 20;

/** The `limits` and `moves` of a plan. onEdit(key, fields) changes one, or leaves it out. */
export default function PlanLines({ roomState, progress, limits, moves, onEdit }) {
  const { today } = progress.period;
  const [picker, setPicker] = useState(null);
  const close = () => setPicker(null);
  const pick = (value) => onEdit(picker.key, { [picker.field]: value });

  function sharedProps(line, field, title) {
    const key = keyOfLine(line);
    return {
      title,
      today,
      date: line[field],
      isLeftOut: line.isLeftOut,
      onKeep: (isKept) => onEdit(key, { isLeftOut: !isKept }),
      onDate: () => setPicker({ key, field, title, date: line[field] }),
    };
  }

  function drawMove(move) {
    const { title, groupId } = byId(roomState.todos).get(move.id);
    const name = move.to ? nameOf(roomState, move.to) : 'Nobody';
    const chooseHolder = () =>
      setPicker({ key: move.id, field: 'to', title, holder: { id: move.to } });
    return (
      <PlanLine
        key={move.id}
        note={moveNote(roomState, move, progress)}
        holder={{ id: groupId ? EVERYONE : move.to, name }}
        onHolder={groupId ? undefined : chooseHolder}
        {...sharedProps(move, 'toDate', title)}
      />
    );
  }

  return (
    <View>
      {limits.map((limit) => (
        <PlanLine
          key={keyOfLine(limit)}
          note={wasNote(limit.from, today)}
          {...sharedProps(limit, 'to', limitName(roomState, limit.categoryId))}
        />
      ))}
      <ShortList items={moves} first={FIRST_LINES}>
        {drawMove}
      </ShortList>
      {picker?.holder && (
        <AssigneeSheet
          subtitle={picker.title}
          value={picker.holder.id}
          onSelect={pick}
          onClose={close}
        />
      )}
      {picker && !picker.holder && (
        <DatePickerModal
          visible
          title="New date"
          subtitle={picker.title}
          value={picker.date}
          today={today}
          min={today}
          onPick={pick}
          onClose={close}
        />
      )}
    </View>
  );
}

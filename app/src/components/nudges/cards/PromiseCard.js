import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { addDays } from '../../../../../core/dates.js';
import { byWhen, nameList, quoted } from '../../../../../core/nudges/nudgeWords.js';
import { selectToday } from '../../../store/deviceSlice.js';
import { selectOpenTodosOf } from '../../../store/notifications/nudgeSelectors.js';
import { selectName } from '../../../store/roomSelectors.js';
import Chip from '../../../ui/Chip.js';
import SelectField from '../../../ui/forms/SelectField.js';
import Card from '../../../ui/layout/Card.js';
import CardHeading from '../../../ui/layout/CardHeading.js';
import Row from '../../../ui/layout/Row.js';
import DatePickerModal from '../../../ui/pickers/DatePickerModal';
import { spacing } from '../../../ui/theme.js';
import { useSave } from '../../shared/useSave.js';
import OpenTodoSheet from '../send/OpenTodoSheet.js';
import TodoLink from './TodoLink.js';
import { useReplies } from './useReplies.js';

/** Follows a plain On it, and turns it into a promise with one more tap. */
export default function PromiseCard({ offer: { nudges, todo: offered } }) {
  const save = useSave();
  const reply = useReplies();
  const today = useSelector(selectToday);
  const myTodos = useSelector((state) => selectOpenTodosOf(state, offered.assigneeId));
  const names = useSelector((state) =>
    nameList([...new Set(nudges.map(({ fromId }) => fromId))].map((id) => selectName(state, id))),
  );
  const [chosenId, setChosenId] = useState(null);
  const [choosing, setChoosing] = useState(null);
  const todo = myTodos.find(({ id }) => id === chosenId) ?? offered;
  const canChoose = myTodos.length > 1 && nudges.every(({ todoId }) => !todoId);
  const stopChoosing = () => setChoosing(null);

  const promise = (by) =>
    reply(
      nudges,
      { reply: 'on_it', todoId: todo.id, by },
      { text: `You’ll do ${quoted(todo.title)} ${byWhen(by, today)}.` },
    );

  return (
    <Card testID="promise-offer" style={styles.card}>
      <CardHeading
        title="When will you do it?"
        detail={`Only ${names} will know. The due date stays.`}
        dismissLabel="Don’t name a day"
        onDismiss={() => nudges.forEach(({ id }) => save('nudge.dismiss', { id }))}
      />
      {canChoose ? (
        <SelectField label="To-do" text={todo.title} onPress={() => setChoosing('todo')} />
      ) : (
        <TodoLink todoId={todo.id} />
      )}
      <Row wrap>
        <Chip title="Today" style={styles.day} onPress={() => promise(today)} />
        <Chip title="Tomorrow" style={styles.day} onPress={() => promise(addDays(today, 1))} />
        <Chip title="Pick a day" style={styles.day} onPress={() => setChoosing('day')} />
      </Row>
      {choosing === 'todo' && (
        <OpenTodoSheet
          title="Which to-do?"
          userId={todo.assigneeId}
          value={todo.id}
          onSelect={setChosenId}
          onClose={stopChoosing}
        />
      )}
      {choosing === 'day' && (
        <DatePickerModal
          visible
          title="You’ll do it by"
          value={null}
          today={today}
          min={today}
          onPick={promise}
          onClose={stopChoosing}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  day: { flexGrow: 1, paddingHorizontal: 6 },
});

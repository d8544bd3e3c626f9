import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { assigneeOf } from '../../../../../core/copies.js';
import { isDone, isOverdue } from '../../../../../core/progress/todoFacts.js';
import { selectToday } from '../../../store/deviceSlice.js';
import { selectDueDay } from '../../../store/progressSelectors.js';
import { selectTodoAsMine } from '../../../store/todoSelectors.js';
import AppText from '../../../ui/AppText.js';
import { sizes, spacing } from '../../../ui/theme.js';
import { themed } from '../../../ui/useTheme.js';
import Touchable from '../../../ui/Touchable.js';
import PhotoThumbnail from '../../photos/PhotoThumbnail.js';
import AssigneeAvatar from '../AssigneeAvatar.js';
import { selectAssigneeName } from '../../shared/assignees.js';
import { useGroupCard } from './groupCard.js';
import TakeCopyButton from '../TakeCopyButton.js';
import TodoCheckbox from '../TodoCheckbox.js';
import TodoFacts from '../detail/TodoFacts.js';

const AssignButton = memo(function AssignButton({ todoId, title, assigneeId, onAssign }) {
  const styles = useStyles();
  const name = useSelector((state) => selectAssigneeName(state, assigneeId));
  return (
    <Touchable
      label={`Assign ${title}, now ${name}`}
      onPress={() => onAssign(todoId)}
      style={styles.assignee}
    >
      <AssigneeAvatar assigneeId={assigneeId} size={30} />
    </Touchable>
  );
});

function TodoRow({ todoId, onOpen, onAssign }) {
  const groupCard = useGroupCard();
  const styles = useStyles();
  const todo = useSelector((state) => selectTodoAsMine(state, todoId));
  const today = useSelector(selectToday);
  const dueDay = useSelector((state) => todo && selectDueDay(state, todo));
  if (!todo) return null;

  const { title, photoKeys } = todo;
  const done = isDone(todo);
  return (
    <View style={[groupCard.cell, styles.row]}>
      {isOverdue(todo, today, dueDay) && <View testID="overdue-edge" style={styles.edge} />}
      {todo.isOffer ? <TakeCopyButton todo={todo} /> : <TodoCheckbox todo={todo} label={title} />}
      <Touchable onPress={() => onOpen(todoId)} style={styles.main}>
        <View style={styles.words}>
          <AppText tone={done ? 'muted' : 'default'} numberOfLines={3} style={done && styles.done}>
            {title}
          </AppText>
          <TodoFacts todo={todo} today={today} dueDay={dueDay} />
        </View>
        {photoKeys.length > 0 && <PhotoThumbnail photoKey={photoKeys[0]} />}
      </Touchable>
      <AssignButton
        todoId={todoId}
        title={title}
        assigneeId={assigneeOf(todo)}
        onAssign={onAssign}
      />
    </View>
  );
}

export default memo(TodoRow);

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
    edge: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: 0,
      width: 4,
      backgroundColor: colors.coral,
    },
    main: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: 58,
      paddingVertical: spacing.sm,
      paddingHorizontal: 2,
    },
    words: { flex: 1, gap: 2 },
    done: { textDecorationLine: 'line-through' },
    assignee: {
      width: sizes.target,
      height: sizes.target,
      alignItems: 'center',
      justifyContent: 'center',
    },
  }),
);

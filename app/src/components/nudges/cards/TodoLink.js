import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { dueLabel } from '../../../../../core/dateLabels.js';
import { isDone } from '../../../../../core/progress/todoFacts.js';
import { selectToday } from '../../../store/deviceSlice.js';
import { selectDueDay } from '../../../store/progressSelectors.js';
import { selectRecord } from '../../../store/roomSelectors.js';
import { CircleCheckIcon, ListChecksIcon } from '../../../ui/icons.js';
import ListRow from '../../../ui/layout/ListRow.js';
import { radius } from '../../../ui/theme.js';
import { themed } from '../../../ui/useTheme.js';

export default function TodoLink({ todoId }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const todo = useSelector((state) => selectRecord(state, 'todos', todoId));
  const dueDay = useSelector((state) => todo && selectDueDay(state, todo));
  if (!todo) return null;
  return (
    <ListRow
      chevron
      icon={isDone(todo) ? CircleCheckIcon : ListChecksIcon}
      title={todo.title}
      subtitle={!isDone(todo) && dueDay ? dueLabel(dueDay, today) : null}
      style={styles.link}
      onPress={() => navigation.navigate('TodoDetail', { todoId })}
    />
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    link: { borderWidth: 1, borderColor: colors.border, borderRadius: radius.field },
  }),
);

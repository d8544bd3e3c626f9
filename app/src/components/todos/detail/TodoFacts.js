import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { dueLabel } from '../../../../../core/dateLabels.js';
import { isDone, isOverdue } from '../../../../../core/progress/todoFacts.js';
import { selectCopies } from '../../../store/todoSelectors.js';
import AppText from '../../../ui/AppText.js';
import Badge from '../../../ui/feedback/Badge.js';
import { StickyNoteIcon } from '../../../ui/icons.js';
import { spacing } from '../../../ui/theme.js';
import { useTheme } from '../../../ui/useTheme.js';
import { HELP_MARK } from '../../shared/marks.js';
import { selectEveryoneCount, selectTickNote } from '../../shared/assignees.js';

function dueTone(todo, today) {
  if (isOverdue(todo, today)) return 'danger';
  return todo.dueDate === today && !isDone(todo) ? 'warning' : 'muted';
}

/** The small line under a row's title, if there is anything to say. */
export default function TodoFacts({ todo, today }) {
  const { colors } = useTheme();
  const { groupId, dueDate, memo } = todo;
  const tickNote = useSelector((state) => selectTickNote(state, todo));
  const count = useSelector((state) => groupId && selectEveryoneCount(state, groupId));
  const needsHelp = useSelector((state) =>
    groupId ? selectCopies(state, groupId).some((copy) => copy.needsHelp) : todo.needsHelp,
  );
  // A tick keeps the line, so that the rows below stay under the thumb.
  const due = dueDate && (isDone(todo) ? 'Done' : dueLabel(dueDate, today));
  const words = tickNote ?? due;
  if (!words && !count && !needsHelp && !memo) return null;

  return (
    <View style={styles.facts}>
      {count && <Badge title={count} tone="brand" />}
      <AppText variant="meta" tone={dueTone(todo, today)} style={styles.words}>
        {words}
      </AppText>
      {memo !== '' && <StickyNoteIcon size={14} color={colors.muted} />}
      {needsHelp && <Badge {...HELP_MARK} />}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  words: { flexShrink: 1 },
});

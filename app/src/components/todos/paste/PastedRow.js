import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { shortDate } from '../../../../../core/dates.js';
import { factsLine } from '../../../../../core/text.js';
import { selectToday } from '../../../store/deviceSlice.js';
import AppText from '../../../ui/AppText.js';
import Checkbox from '../../../ui/Checkbox.js';
import Chip from '../../../ui/Chip.js';
import Row from '../../../ui/layout/Row.js';
import { spacing } from '../../../ui/theme.js';
import { selectAssigneeName } from '../../shared/assignees.js';

const isUnclear = (cell) => Boolean(cell) && cell.meanings.length !== 1;

/** One line of a pasted list, with the `todo` that it would make. */
export default function PastedRow({ item, todo, isKept, onChange }) {
  const { title, memo, isDone, isHeading, who, when } = item;
  const today = useSelector(selectToday);
  const name = useSelector(
    (state) => todo.assigneeId && selectAssigneeName(state, todo.assigneeId),
  );
  const due = todo.dueDate && `Due ${shortDate(todo.dueDate, today)}`;
  const facts = [isHeading && 'Heading', isDone && 'Done', name, due, memo && 'With a memo'];
  const dates = isUnclear(when) ? when.meanings : [];
  const doubts = [
    isUnclear(who) && `No single member matches “${who.text}”. It stays unassigned.`,
    isUnclear(when) &&
      (dates.length > 0
        ? `Which day is “${when.text}”?`
        : `“${when.text}” is not a date. It gets none.`),
  ];
  return (
    <View style={styles.row}>
      <Checkbox checked={isKept} onChange={(kept) => onChange({ isKept: kept })}>
        <View style={styles.words}>
          <AppText tone={isKept ? 'default' : 'muted'}>{title}</AppText>
          <AppText variant="meta" tone="muted">
            {factsLine(...facts)}
          </AppText>
          <AppText variant="meta" tone="warning">
            {isKept ? doubts.filter(Boolean).join('\n') : null}
          </AppText>
        </View>
      </Checkbox>
      {isKept && dates.length > 0 && (
        <Row wrap role="group" aria-label={`Due date of ${title}`} style={styles.dates}>
          {dates.map((date) => (
            <Chip
              key={date}
              title={shortDate(date, today)}
              selected={date === todo.dueDate}
              onPress={() => onChange({ dueDate: date === todo.dueDate ? null : date })}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.gap },
  words: { flex: 1, paddingVertical: 6, paddingLeft: 2, paddingRight: spacing.gap },
  dates: { paddingLeft: 46, paddingBottom: spacing.sm },
});

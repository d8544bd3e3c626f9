import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { hoursLabel, SIZE_HOURS, totalHours } from '../../../../core/progress/sizes.js';
import { isAwayOn } from '../../../../core/progress/presence.js';
import { isDone } from '../../../../core/progress/todoFacts.js';
import { membersOf } from '../../../../core/roomState.js';
import { awayLabel } from '../../../../core/progress/standingWords.js';
import { EVERYONE } from '../../../../core/schemas/todo.js';
import { factsLine, plural } from '../../../../core/text.js';
import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import ProgressBar from '../../ui/feedback/ProgressBar.js';
import Card from '../../ui/layout/Card.js';
import Row from '../../ui/layout/Row.js';
import { spacing } from '../../ui/theme.js';
import { selectAssigneeName } from '../shared/assignees.js';
import PersonAvatar from '../shared/PersonAvatar.js';

function PersonHours({ load: { member, count, before, hours }, most, today }) {
  const name = useSelector((state) => selectAssigneeName(state, member.id));
  const facts = [
    count > 0 ? plural(count, 'new to-do') : 'Nothing new',
    before > 0 && `${hoursLabel(before)} already`,
    isAwayOn(member, today) && awayLabel(member, today),
  ];
  return (
    <Row gap={spacing.md}>
      <PersonAvatar userId={member.id} size={36} />
      <View style={styles.person}>
        <Row spread>
          <AppText style={styles.name}>{name}</AppText>
          <AppText bold>{hoursLabel(hours)}</AppText>
        </Row>
        <ProgressBar
          label={`${name}, against the busiest`}
          height={6}
          percent={Math.round((100 * hours) / most)}
        />
        <AppText variant="meta" tone="muted">
          {factsLine(...facts)}
        </AppText>
      </View>
    </Row>
  );
}

/** Each member's open hours once `todos` are added. `onUseSizes` is given while some are only proposed. */
export default function SplitHours({ roomState, todos, today, onUseSizes, onLayout }) {
  const open = roomState.todos.filter((todo) => !isDone(todo));
  const loads = membersOf(roomState).map((member) => {
    const before = totalHours(open.filter(({ assigneeId }) => assigneeId === member.id));
    const added = todos.filter(({ assigneeId }) => [member.id, EVERYONE].includes(assigneeId));
    return { member, count: added.length, before, hours: before + totalHours(added) };
  });
  const most = Math.max(1, ...loads.map(({ hours }) => hours));
  return (
    <Card onLayout={onLayout} style={styles.card}>
      <AppText variant="heading" heading={2}>
        Open hours after the split
      </AppText>
      {loads.map((load) => (
        <PersonHours key={load.member.id} load={load} most={most} today={today} />
      ))}
      {todos.some(({ size }) => !size) && (
        <AppText variant="meta" tone="muted">
          A to-do without a size counts as {hoursLabel(SIZE_HOURS.medium)}.
        </AppText>
      )}
      {onUseSizes && (
        <Button
          small
          variant="secondary"
          title="Split by the suggested sizes"
          onPress={onUseSizes}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  person: { flex: 1, gap: spacing.xs },
  name: { flexShrink: 1 },
});

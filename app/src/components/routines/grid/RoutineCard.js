import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { keptLabel, termsLabel, weekLabel } from '../../../../../core/routines/routineWords.js';
import { factsLine } from '../../../../../core/text.js';
import { selectToday } from '../../../store/deviceSlice.js';
import { selectRoomState } from '../../../store/roomSelectors.js';
import { selectMyRoutineToday } from '../../../store/routineSelectors.js';
import AppText from '../../../ui/AppText.js';
import IconButton from '../../../ui/IconButton.js';
import { PencilIcon } from '../../../ui/icons.js';
import Card from '../../../ui/layout/Card.js';
import Row from '../../../ui/layout/Row.js';
import { spacing } from '../../../ui/theme.js';
import RemindRestButton from '../../nudges/send/RemindRestButton.js';
import RoutineCheckbox from '../RoutineCheckbox.js';

/** `figures` is what selectRoutineProgress gives. */
export default function RoutineCard({ figures, onEdit }) {
  const { routine } = figures;
  const terms = termsLabel(routine, useSelector(selectRoomState), useSelector(selectToday));
  const myDay = useSelector(
    (state) => selectMyRoutineToday(state, routine.roomId, routine.id),
    shallowEqual,
  );

  return (
    <Card style={styles.card}>
      <Row style={styles.top}>
        <View style={styles.words}>
          <AppText variant="cardTitle" heading={2}>
            {routine.title}
          </AppText>
          <AppText variant="meta" tone="muted">
            {terms}
          </AppText>
        </View>
        <IconButton
          icon={PencilIcon}
          size={20}
          label="Edit routine"
          onPress={onEdit}
          style={styles.edit}
        />
      </Row>
      <AppText variant="label" bold>
        {figures.due > 0 && figures.people.length > 1 ? `Together: ${keptLabel(figures)}` : null}
      </AppText>
      {myDay?.isScheduled && (
        <RoutineCheckbox day={myDay} style={styles.tick}>
          <AppText style={styles.words}>{factsLine('Done today', weekLabel(myDay.line))}</AppText>
        </RoutineCheckbox>
      )}
      <RemindRestButton routineId={routine.id} title={routine.title} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  top: { alignItems: 'flex-start' },
  words: { flex: 1, gap: 2 },
  edit: { marginTop: -spacing.sm, marginRight: -spacing.sm },
  tick: { marginLeft: -spacing.gap, marginVertical: -spacing.xs },
});

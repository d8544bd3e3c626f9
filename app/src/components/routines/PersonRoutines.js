import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { addDays } from '../../../../core/dates.js';
import { daysOf, describeDay } from '../../../../core/routines/days.js';
import { factsOfLine, keptLabel } from '../../../../core/routines/routineWords.js';
import { selectRoomState } from '../../store/roomSelectors.js';
import AppText from '../../ui/AppText.js';
import Card from '../../ui/layout/Card.js';
import ListRow from '../../ui/layout/ListRow.js';
import Section from '../../ui/layout/Section.js';
import ShortList from '../../ui/layout/ShortList.js';
import { spacing } from '../../ui/theme.js';
import DayMark from './DayMark.js';
import { useOpenRoutine } from './useOpenRoutine.js';

const DAYS_AGO = [6, 5, 4, 3, 2, 1, 0];
const FIRST_ROWS = 5;

/** One person's routines, each with their last seven days. */
export default function PersonRoutines({ userId, progress }) {
  const roomState = useSelector(selectRoomState);
  const openRoutine = useOpenRoutine();
  const rows = progress.routines
    .flatMap(({ routine, people }) =>
      people.filter(({ id }) => id === userId).map((line) => ({ routine, line })),
    )
    .sort((a, b) => b.line.isRunning - a.line.isRunning);
  if (rows.length === 0) return null;

  function renderRow({ routine, line }, index) {
    const days = daysOf(roomState, routine, userId);
    const dayAt = (ago) => describeDay(days, addDays(line.today, -ago), line.today);
    return (
      <ListRow
        key={routine.id}
        chevron
        divider={index > 0}
        title={routine.title}
        subtitle={factsOfLine(routine, line, roomState.room)}
        onPress={() => openRoutine(routine)}
      >
        <AppText variant="label" bold tone={line.risk ? 'warning' : 'default'}>
          {keptLabel(line)}
        </AppText>
        {line.isRunning && (
          <View aria-hidden style={styles.days}>
            {DAYS_AGO.map((ago) => (
              <DayMark key={ago} size={24} {...dayAt(ago)} />
            ))}
          </View>
        )}
      </ListRow>
    );
  }

  return (
    <Section title="Routines" detail="Last 7 days">
      <Card flush>
        <ShortList items={rows} first={FIRST_ROWS}>
          {renderRow}
        </ShortList>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', gap: spacing.sm, marginVertical: 6 },
});

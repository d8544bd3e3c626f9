import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { addDays, isDate, weekOf } from '../../../../../core/dates.js';
import { shownSpanOf } from '../../../../../core/routines/schedule.js';
import { selectToday } from '../../../store/deviceSlice.js';
import { selectRoom } from '../../../store/roomSelectors.js';
import { selectRoutineProgress } from '../../../store/routineSelectors.js';
import { selectUserId } from '../../../store/sessionSlice.js';
import Button from '../../../ui/Button.js';
import EmptyState from '../../../ui/feedback/EmptyState.js';
import { RepeatIcon } from '../../../ui/icons.js';
import Screen from '../../../ui/layout/Screen.js';
import ScrollArea from '../../../ui/layout/ScrollArea.js';
import { sizes, spacing } from '../../../ui/theme.js';
import { useOpenTodos } from '../../shared/useOpenTodos.js';
import DaySheet from '../day/DaySheet.js';
import MyDaySheet from '../day/MyDaySheet.js';
import RoutineSheet from '../edit/RoutineSheet.js';
import Legend from './Legend.js';
import PersonWeek from './PersonWeek.js';
import RoutineCard from './RoutineCard.js';
import WeekHeader from './WeekHeader.js';

const PEOPLE_IN_FIRST_FRAME = 6;
const STICKY = [1];

function Grid({ figures, openingDate }) {
  const navigation = useNavigation();
  const room = useSelector(selectRoom);
  const today = useSelector(selectToday);
  const myId = useSelector(selectUserId);
  const [chosenDate, setChosenDate] = useState(openingDate);
  const [cell, setCell] = useState(null);
  const [isEditing, setIsEditing] = useState(false);
  const whole = useDeferredValue(true, false);
  const { routine } = figures;

  const [first, last] = shownSpanOf(routine, room, today);
  const date = [first, chosenDate ?? last, last].sort()[1];
  const dates = useMemo(() => weekOf(date), [date]);
  // Me, and then joining order: this is not a leaderboard.
  const people = [...figures.people].sort((a, b) => (b.id === myId) - (a.id === myId));
  // On a narrow phone the margins give way, so that seven days keep their targets.
  const spare = useWindowDimensions().width - dates.length * sizes.target;
  const paddingHorizontal = Math.max(0, Math.min(spacing.lg, spare / 2));
  const closeCell = () => setCell(null);

  return (
    <Screen scroll={false}>
      <ScrollArea
        stickyHeaderIndices={STICKY}
        contentContainerStyle={[styles.content, { paddingHorizontal }]}
      >
        <RoutineCard figures={figures} onEdit={() => setIsEditing(true)} />
        <WeekHeader
          dates={dates}
          today={today}
          onEarlier={first < dates[0] ? () => setChosenDate(addDays(dates[0], -1)) : undefined}
          onLater={dates[6] < last ? () => setChosenDate(addDays(dates[6], 1)) : undefined}
        />
        {people.slice(0, whole ? Infinity : PEOPLE_IN_FIRST_FRAME).map((line) => (
          <PersonWeek key={line.id} routine={routine} line={line} dates={dates} onOpen={setCell} />
        ))}
        {(whole || people.length < PEOPLE_IN_FIRST_FRAME) && <Legend />}
      </ScrollArea>
      {cell?.isMine && <MyDaySheet routine={routine} date={cell.day.date} onClose={closeCell} />}
      {cell && !cell.isMine && <DaySheet routine={routine} {...cell} onClose={closeCell} />}
      {isEditing && (
        <RoutineSheet
          routine={routine}
          onDeleted={() => navigation.goBack()}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}

export default function RoutineScreen({ route }) {
  const openTodos = useOpenTodos();
  const { routineId, date } = route.params;
  const figures = useSelector((state) => selectRoutineProgress(state, routineId));
  if (figures) {
    return <Grid key={routineId} figures={figures} openingDate={isDate(date) ? date : null} />;
  }
  return (
    <Screen>
      <EmptyState
        icon={RepeatIcon}
        title="This routine is not here"
        text="It was deleted, or belongs to another room."
      >
        <Button title="See the to-dos" onPress={openTodos} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg, paddingBottom: spacing.xl },
});

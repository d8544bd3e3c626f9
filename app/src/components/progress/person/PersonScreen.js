import { useDeferredValue, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { activityByDay, workOf } from '../../../../../core/progress/personWork.js';
import { selectProgress } from '../../../store/progressSelectors.js';
import { selectRoomState } from '../../../store/roomSelectors.js';
import { selectUserId } from '../../../store/sessionSlice.js';
import EmptyState from '../../../ui/feedback/EmptyState.js';
import { DoorOpenIcon } from '../../../ui/icons.js';
import Screen from '../../../ui/layout/Screen.js';
import MuteOrReportCard from '../../safety/MuteOrReportCard.js';
import ActivityCard from './ActivityCard.js';
import PersonCard from './PersonCard.js';
import PersonRoutines from '../../routines/PersonRoutines.js';
import { UNASSIGNED } from '../../shared/unassigned.js';
import TodoActions from '../../todos/TodoActions.js';
import WorkList from './WorkList.js';

const ROWS_THAT_FILL_A_PHONE = 8;

function PersonPage({ line, progress }) {
  const roomState = useSelector(selectRoomState);
  const myId = useSelector(selectUserId);
  const { todos } = roomState;
  const [chosenId, setChosenId] = useState(null);
  const { id = null } = line;
  const { today } = progress.period;
  const work = useMemo(() => workOf(roomState, id, today), [roomState, id, today]);
  const activity = useMemo(() => id && activityByDay(todos, id, today), [todos, id, today]);
  const hasActivity = activity?.some(({ done, added }) => done + added > 0);
  // The first frame leaves out what the lists above push off the screen.
  const whole = useDeferredValue(true, false);
  const showsAfter = (...lists) => whole || lists.flat().length < ROWS_THAT_FILL_A_PHONE;
  const listProps = { today, onMore: setChosenId };

  return (
    <Screen>
      <PersonCard line={line} progress={progress} />
      <WorkList title="Overdue" urgent todos={work.overdue} {...listProps} />
      {showsAfter(work.overdue) && <PersonRoutines userId={id} progress={progress} />}
      {showsAfter(work.overdue) && (
        <WorkList title="Upcoming" todos={work.upcoming} {...listProps} />
      )}
      {showsAfter(work.overdue, work.upcoming) && (
        <>
          {hasActivity && <ActivityCard days={activity} />}
          <WorkList title="Done" todos={work.done} {...listProps} />
          {id && id !== myId && <MuteOrReportCard userId={id} hasLeft={Boolean(line.left)} />}
        </>
      )}
      {chosenId && (
        <TodoActions key={chosenId} todoId={chosenId} onClose={() => setChosenId(null)} />
      )}
    </Screen>
  );
}

export default function PersonScreen({ route }) {
  const progress = useSelector(selectProgress);
  if (!progress) return null;
  const { userId } = route.params;
  const line =
    userId === UNASSIGNED
      ? progress.unassigned
      : [...progress.members, ...progress.leavers].find(({ id }) => id === userId);
  if (line) return <PersonPage line={line} progress={progress} />;
  return (
    <Screen>
      <EmptyState
        icon={DoorOpenIcon}
        title="Not in this room"
        text="When someone leaves, their open to-dos move to Unassigned in Team progress."
      />
    </Screen>
  );
}

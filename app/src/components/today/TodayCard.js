import { memo, useState } from 'react';
import isEqual from 'react-fast-compare';
import { useSelector } from 'react-redux';
import { selectRoomList, selectRoomState } from '../../store/roomSelectors.js';
import { selectTodayEverywhere, selectTodayHere } from '../../store/todaySelectors.js';
import Button from '../../ui/Button.js';
import Card from '../../ui/layout/Card.js';
import RoutineRow from '../routines/RoutineRow.js';
import TodayEventRow from './TodayEventRow.js';
import TodayHeading from './TodayHeading.js';
import TodayTodoRow from './TodayTodoRow.js';
import { useSteadyRows } from './useSteadyRows.js';

const NEXT_PAGE = 20;

function ItemRow({ item: { kind, roomId, todo, promisedDay, day, event }, namesRoom }) {
  const roomName = useSelector((state) => namesRoom && selectRoomState(state, roomId).room?.name);
  if (kind === 'todo')
    return <TodayTodoRow todo={todo} promisedDay={promisedDay} roomName={roomName} />;
  if (kind === 'event') return <TodayEventRow event={event} roomName={roomName} />;
  return <RoutineRow divider roomId={roomId} routineId={day.routine.id} roomName={roomName} />;
}

const ShowMore = memo(function ShowMore({ hidden, shown, onShow }) {
  const title = hidden > NEXT_PAGE ? 'Show more' : `Show ${hidden} more`;
  return <Button small variant="plain" title={title} onPress={() => onShow(shown + NEXT_PAGE)} />;
});

/** My day in the open room, or `everywhere`. Children close the card. */
export default function TodayCard({ everywhere, children }) {
  const day = useSelector(everywhere ? selectTodayEverywhere : selectTodayHere, isEqual);
  const roomCount = useSelector((state) => (everywhere ? selectRoomList(state).length : 1));
  const [extra, setExtra] = useState(0);
  const { rows, hidden } = useSteadyRows(day, extra, roomCount);

  return (
    <Card flush role="region" aria-label="Today" testID={everywhere ? 'today-everywhere' : 'today'}>
      <TodayHeading
        done={day.done}
        left={day.left}
        isFinished={day.isFinished}
        hasOptional={day.hasOptional}
      />
      {rows.map((item) => (
        <ItemRow key={item.key} item={item} namesRoom={roomCount > 1} />
      ))}
      {hidden > 0 && <ShowMore hidden={hidden} shown={rows.length} onShow={setExtra} />}
      {children}
    </Card>
  );
}

import { useSelector } from 'react-redux';
import { deadlineLabel, holdersLabel, isMissed } from '../../../../core/progress/deadlines.js';
import { selectToday } from '../../store/deviceSlice.js';
import { selectRoomState } from '../../store/roomSelectors.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { FlagIcon } from '../../ui/icons.js';
import ListRow from '../../ui/layout/ListRow.js';
import { useOpenTodos } from './useOpenTodos.js';

/** A deadline, with who still has work in it. */
export default function DeadlineRow({ deadline, divider }) {
  const openTodos = useOpenTodos(deadline.id);
  const today = useSelector(selectToday);
  const holders = useSelector((state) =>
    holdersLabel(selectRoomState(state), deadline, selectUserId(state)),
  );
  return (
    <ListRow
      chevron
      divider={divider}
      danger={isMissed(deadline, today)}
      icon={FlagIcon}
      title={deadlineLabel(deadline, today)}
      subtitle={holders}
      onPress={openTodos}
    />
  );
}

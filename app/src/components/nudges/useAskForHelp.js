import { useSelector } from 'react-redux';
import { isOpenFor } from '../../../../core/nudges/rules.js';
import { selectIsOnline } from '../../store/deviceSlice.js';
import { selectMembers } from '../../store/roomSelectors.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { showToast } from '../../ui/feedback/toast.js';
import { useSave } from '../shared/useSave.js';

/** The function that asks for help with a to-do, or null unless it is the user's, open and unmarked. */
export function useAskForHelp(todo) {
  const save = useSave();
  const myId = useSelector(selectUserId);
  const isOnline = useSelector(selectIsOnline);
  const hasTeammates = useSelector((state) => selectMembers(state).length > 1);
  if (!hasTeammates || !isOpenFor(todo, myId) || todo.needsHelp) return null;

  return () => {
    if (!save('todo.update', { id: todo.id, body: { needsHelp: true } })) return;
    showToast({
      title: isOnline
        ? 'You asked your team for help'
        : 'Your team is asked once you’re back online',
      text: todo.groupId ? undefined : 'You’ll hear when someone takes it over.',
    });
  };
}

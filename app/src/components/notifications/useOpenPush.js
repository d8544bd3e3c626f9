import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { ownTimes } from '../../../../core/events/ownTimes.js';
import { openRoomOf } from '../../store/notifications/nudgeActions.js';
import { showToast } from '../../ui/feedback/toast.js';
import { askBeforeLeaving } from '../../ui/forms/unsavedInput.js';

// Their card is on home, which `shownAt` brings into view.
const ON_HOME = ['nudge', 'nudge_reply', 'promise_kept'];

function placeOf(push, todo) {
  const { type, count } = push;
  if (type === 'event')
    return { tab: { screen: 'Calendar', params: { date: ownTimes(push).date } } };
  if (ON_HOME.includes(type)) return { tab: { screen: 'Home', params: { shownAt: Date.now() } } };
  const screen = type === 'assigned' || type === 'replan' ? 'Todos' : 'Home';
  return { tab: { screen }, todoId: count > 1 ? undefined : todo?.id };
}

/** Returns open(push), which goes to its room, and to its to-do or day. */
export function useOpenPush() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [place, setPlace] = useState(null);

  // In an effect, so that the navigator has drawn the room first. At a cold start it is late.
  useEffect(() => {
    if (!place) return;
    function go() {
      navigation.navigate(place.tab ? 'Room' : 'Rooms', place.tab, { pop: true });
      if (place.todoId) navigation.navigate('TodoDetail', { todoId: place.todoId });
    }
    if (!navigation.isReady()) return navigation.addListener('ready', go);
    go();
  }, [navigation, place]);

  return useCallback(
    (push) => {
      if (!push.roomId && push.type !== 'reminder') return;
      askBeforeLeaving(async () => {
        // Today across rooms heads the room list.
        if (!push.roomId) return setPlace({});
        const { room, todo } = await dispatch(openRoomOf(push));
        if (room) setPlace(placeOf(push, todo));
        else showToast({ type: 'info', title: 'This room is no longer available.' });
      });
    },
    [dispatch],
  );
}

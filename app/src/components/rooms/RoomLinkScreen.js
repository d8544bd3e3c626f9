import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/deviceSlice.js';
import { refreshRoomList } from '../../store/sync/catchUp.js';
import { selectRoomState } from '../../store/roomSelectors.js';
import Button from '../../ui/Button.js';
import EmptyState from '../../ui/feedback/EmptyState.js';
import { CloudOffIcon, DoorOpenIcon } from '../../ui/icons.js';
import LoadingState from '../../ui/feedback/LoadingState.js';
import Screen from '../../ui/layout/Screen.js';
import { useEnterRoom } from './useEnterRoom.js';

/** Where a link to a room lands, until that room is open. */
export default function RoomLinkScreen({ navigation, route: { params } }) {
  const dispatch = useDispatch();
  const enterRoom = useEnterRoom();
  const isMine = useSelector((state) => selectRoomState(state, params.roomId).room !== null);
  const isOnline = useSelector(selectIsOnline);
  const [hasLooked, setHasLooked] = useState(false);

  useEffect(() => {
    const finish = () => setHasLooked(true);
    if (isMine) enterRoom(params.roomId);
    else if (isOnline) dispatch(refreshRoomList()).then(finish, finish);
  }, [isMine, isOnline, params.roomId, enterRoom, dispatch]);

  if (isMine || (isOnline && !hasLooked)) return <LoadingState text="Opening the room…" />;
  return (
    <Screen>
      {isOnline ? (
        <EmptyState
          icon={DoorOpenIcon}
          title="You are not in this room"
          text="Ask a teammate for its invite code, or sign in with the account that joined it."
        >
          <Button title="Join by code" onPress={() => navigation.replace('Join')} />
        </EmptyState>
      ) : (
        <EmptyState
          icon={CloudOffIcon}
          title="This room is not on this device yet"
          text="It will open when you are back online."
        />
      )}
    </Screen>
  );
}

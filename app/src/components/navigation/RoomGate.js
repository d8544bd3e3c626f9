import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/deviceSlice.js';
import {
  selectCurrentRoomId,
  selectRoomList,
  selectRoomsLoaded,
} from '../../store/roomSelectors.js';
import { roomOpened } from '../../store/roomsSlice.js';
import RoomsLoading from '../rooms/RoomsLoading.js';

const selectIsListKnown = (state) => selectRoomsLoaded(state) || !selectIsOnline(state);

function selectObviousRoomId(state) {
  const rooms = selectRoomList(state);
  return !state.rooms.currentId && rooms.length === 1 ? rooms[0].room.id : null;
}

function RoomFinder() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isListKnown = useSelector(selectIsListKnown);
  const obviousRoomId = useSelector(selectObviousRoomId);

  useEffect(() => {
    if (!isFocused || !isListKnown) return;
    if (obviousRoomId) dispatch(roomOpened(obviousRoomId));
    else navigation.popTo('Rooms');
  }, [isFocused, isListKnown, obviousRoomId, dispatch, navigation]);

  return isListKnown ? null : <RoomsLoading />;
}

/** Shows its screen while a room is open. Otherwise it opens the only room, or the Room list. */
export default function RoomGate({ children }) {
  const hasRoom = useSelector((state) => selectCurrentRoomId(state) !== null);
  return hasRoom ? children : <RoomFinder />;
}

import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { roomOpened } from '../../store/roomsSlice.js';

/** Leaves this screen for a room's home; Back does not return to it. */
export function useEnterRoom() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return useCallback(
    (roomId) => {
      dispatch(roomOpened(roomId));
      navigation.popTo('Room', { screen: 'Home' });
    },
    [dispatch, navigation],
  );
}

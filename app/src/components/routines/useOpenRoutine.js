import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { roomOpened } from '../../store/roomsSlice.js';

/** Returns a function that shows a routine's grid, in any room, at the week of `date`. */
export function useOpenRoutine() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return ({ roomId, id }, date) => {
    dispatch(roomOpened(roomId));
    navigation.navigate('Routine', { routineId: id, date });
  };
}

import { useDispatch, useSelector } from 'react-redux';
import { replanClosed, selectIsReplanOpen } from '../../../store/replanSlice.js';
import { selectRoom } from '../../../store/roomSelectors.js';
import ReplanSheet from './ReplanSheet.js';

/** Holds the one Re-plan sheet, which any screen opens through useReplan. */
export default function ReplanHost() {
  const dispatch = useDispatch();
  const roomId = useSelector((state) => selectIsReplanOpen(state) && selectRoom(state)?.id);
  return roomId ? <ReplanSheet key={roomId} onClose={() => dispatch(replanClosed())} /> : null;
}

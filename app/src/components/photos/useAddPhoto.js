import { useDispatch } from 'react-redux';
import { queueImage } from '../../store/mediaUploads.js';
import { useSave } from '../shared/useSave.js';

/** Returns addPhoto(todo, uri). Keys are added one by one, so teammates' photos are never overwritten. */
export function useAddPhoto() {
  const dispatch = useDispatch();
  const save = useSave();
  return async ({ roomId, id }, uri) => {
    const upload = await dispatch(queueImage(uri));
    save('todo.update', { roomId, id, body: { addPhotoKeys: [upload.id] } });
  };
}

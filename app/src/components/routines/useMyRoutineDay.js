import { useDispatch } from 'react-redux';
import { queueImage } from '../../store/mediaUploads.js';
import { useSave } from '../shared/useSave.js';
import { useSaveWithUndo } from '../shared/useSaveWithUndo.js';

/** What I can do to my own day of a routine, in any room. `fields` may add a note. */
export function useMyRoutineDay({ roomId, id, title }, date) {
  const dispatch = useDispatch();
  const save = useSave();
  const saveWithUndo = useSaveWithUndo();
  const target = (fields) => ({ roomId, id, body: { date, ...fields } });
  const set = (fields, setErrors) => save('routine.setDay', target(fields), setErrors);

  return {
    set,
    skip: (fields) =>
      saveWithUndo('routine.setDay', target({ ...fields, state: 'skipped', unlessDone: true }), {
        title: 'Skipped today',
        text: title,
      }),
    /** A photo is proof, so it ticks the day too, unless `fields` gives another state. */
    async addPhoto(uri, fields) {
      const upload = await dispatch(queueImage(uri));
      return set({ state: 'done', ...fields, photoKey: upload.id });
    },
  };
}

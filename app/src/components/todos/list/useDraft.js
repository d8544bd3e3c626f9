import { useDispatch, useSelector } from 'react-redux';
import { draftChanged, selectDraft } from '../../../store/draftsSlice.js';

/** [text, setText] for one category's add field. */
export function useDraft(categoryId) {
  const dispatch = useDispatch();
  const text = useSelector((state) => selectDraft(state, categoryId));
  return [text, (next) => dispatch(draftChanged(categoryId, next))];
}

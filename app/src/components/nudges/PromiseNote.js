import { useSelector } from 'react-redux';
import { promiseSentence } from '../../../../core/nudges/nudgeWords.js';
import { selectToday } from '../../store/deviceSlice.js';
import { selectPromiseAbout } from '../../store/notifications/nudgeSelectors.js';
import { selectRoomState } from '../../store/roomSelectors.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { ThumbsUpIcon } from '../../ui/icons.js';
import IconText from '../../ui/IconText.js';

function selectSentence(state, todoId) {
  const promise = selectPromiseAbout(state, todoId);
  return (
    promise &&
    promiseSentence(promise, selectUserId(state), selectRoomState(state), selectToday(state))
  );
}

/** Shows only to the two people of an open promise about this to-do. */
export default function PromiseNote({ todoId }) {
  const sentence = useSelector((state) => selectSentence(state, todoId));
  return sentence ? <IconText icon={ThumbsUpIcon}>{sentence}</IconText> : null;
}

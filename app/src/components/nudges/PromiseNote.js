import { shallowEqual, useSelector } from 'react-redux';
import { promiseSentences } from '../../../../core/nudges/nudgeWords.js';
import { selectToday } from '../../store/deviceSlice.js';
import { selectPromisesAbout } from '../../store/notifications/nudgeSelectors.js';
import { selectRoomState } from '../../store/roomSelectors.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { ThumbsUpIcon } from '../../ui/icons.js';
import IconText from '../../ui/IconText.js';

const selectSentences = (state, todoId) =>
  promiseSentences(
    selectPromisesAbout(state, todoId),
    selectUserId(state),
    selectRoomState(state),
    selectToday(state),
  );

/** Shows only to the two people of each open promise about this to-do. */
export default function PromiseNote({ todoId }) {
  const sentences = useSelector((state) => selectSentences(state, todoId), shallowEqual);
  return sentences.map((sentence) => (
    <IconText key={sentence} icon={ThumbsUpIcon}>
      {sentence}
    </IconText>
  ));
}

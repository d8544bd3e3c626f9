import { useDispatch, useSelector } from 'react-redux';
import { dateOf } from '../../../../../core/dates.js';
import { outcomeOf } from '../../../../../core/nudges/cards.js';
import { outcomeWords, reminderWords } from '../../../../../core/nudges/outcomeWords.js';
import { selectNow } from '../../../store/deviceSlice.js';
import { chatMessageFor } from '../../../store/notifications/nudgeActions.js';
import { selectRoomState } from '../../../store/roomSelectors.js';
import { useSave } from '../../shared/useSave.js';
import Button from '../../../ui/Button.js';
import Card from '../../../ui/layout/Card.js';
import { ShareIcon } from '../../../ui/icons.js';
import { shareText } from '../../../ui/sharing/shareText';
import TakeButton from '../../shared/TakeButton.js';
import PersonAvatar from '../../shared/PersonAvatar.js';
import CardHeading from '../../../ui/layout/CardHeading.js';
import RoutineLink from './RoutineLink.js';
import TodoLink from './TodoLink.js';

/** `nudges` is one, or all that went out together and have had no news since. */
export default function SentCard({ nudges }) {
  const [nudge] = nudges;
  const dispatch = useDispatch();
  const save = useSave();
  const now = useSelector(selectNow);
  const room = useSelector(selectRoomState);
  const outcome = outcomeOf(nudge, room, dateOf(now));
  const { stage, todo, doneSince } = outcome;
  const { title, detail } =
    nudges.length > 1 ? reminderWords(nudges, room, now) : outcomeWords(nudge, outcome, room, now);
  const faceId = { done: todo?.doneBy, taken: todo?.assigneeId }[stage] ?? nudge.toId;

  return (
    <Card testID="sent-nudge">
      <CardHeading
        left={<PersonAvatar userId={faceId} size={40} />}
        title={title}
        detail={detail}
        dismissLabel={`Dismiss: ${title}`}
        onDismiss={() => nudges.forEach(({ id }) => save('nudge.dismiss', { id }))}
      />
      {todo ? <TodoLink todoId={todo.id} /> : <RoutineLink routineId={nudge.routineId} />}
      {stage === 'need_help' && todo && <TakeButton todo={todo} />}
      {stage === 'sent' && doneSince === 0 && (
        <Button
          small
          variant="secondary"
          icon={ShareIcon}
          title="Also send in your chat"
          onPress={() => shareText(dispatch(chatMessageFor(nudge)))}
        />
      )}
    </Card>
  );
}

import { memo } from 'react';
import isEqual from 'react-fast-compare';
import { useDispatch, useSelector } from 'react-redux';
import { selectToday } from '../../../store/deviceSlice.js';
import { suggestionSkipped } from '../../../store/notifications/notificationsSlice.js';
import Button from '../../../ui/Button.js';
import Card from '../../../ui/layout/Card.js';
import { ArrowRightLeftIcon, HandIcon } from '../../../ui/icons.js';
import PersonAvatar from '../../shared/PersonAvatar.js';
import { useReplan } from '../../shared/useReplan.js';
import CardHeading from '../../../ui/layout/CardHeading.js';

function SuggestionCard({ suggestion, onNudge }) {
  const dispatch = useDispatch();
  const replan = useReplan();
  const today = useSelector(selectToday);
  const { member, why, todoId, routineId, wantsReplan } = suggestion;
  const { id: userId, displayName: name } = member;
  const action = wantsReplan
    ? { icon: ArrowRightLeftIcon, title: 'Re-plan', onPress: () => replan.openWithout(userId) }
    : {
        icon: HandIcon,
        title: `Nudge ${name}`,
        onPress: () => onNudge({ toId: userId, todoId, routineId }),
      };

  return (
    <Card testID="nudge-suggestion">
      <CardHeading
        left={<PersonAvatar userId={userId} size={40} />}
        title={wantsReplan ? `No answer from ${name}` : `Check in with ${name}?`}
        detail={
          wantsReplan ? `${why} After two nudges, it may be time to share the work out.` : why
        }
        dismissLabel="Not today"
        onDismiss={() => dispatch(suggestionSkipped({ userId, today }))}
      />
      <Button small variant="secondary" {...action} />
    </Card>
  );
}

// Each change to the room finds the suggestion afresh, and it is mostly the same.
export default memo(SuggestionCard, isEqual);

import { useDispatch, useSelector } from 'react-redux';
import { quietReason } from '../../../../../core/progress/standingWords.js';
import { selectToday } from '../../../store/deviceSlice.js';
import { suggestionSkipped } from '../../../store/notifications/notificationsSlice.js';
import Button from '../../../ui/Button.js';
import Card from '../../../ui/layout/Card.js';
import { HandIcon } from '../../../ui/icons.js';
import PersonAvatar from '../../shared/PersonAvatar.js';
import CardHeading from '../../../ui/layout/CardHeading.js';

export default function SuggestionCard({ member, onNudge }) {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const { id: userId, displayName } = member;
  return (
    <Card testID="nudge-suggestion">
      <CardHeading
        left={<PersonAvatar userId={userId} size={40} />}
        title={`Check in with ${displayName}?`}
        detail={quietReason(member)}
        dismissLabel="Not today"
        onDismiss={() => dispatch(suggestionSkipped({ userId, today }))}
      />
      <Button
        small
        variant="secondary"
        icon={HandIcon}
        title={`Nudge ${displayName}`}
        onPress={() => onNudge(userId)}
      />
    </Card>
  );
}

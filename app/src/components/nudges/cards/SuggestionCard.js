import { useDispatch, useSelector } from 'react-redux';
import { selectToday } from '../../../store/deviceSlice.js';
import { suggestionSkipped } from '../../../store/notifications/notificationsSlice.js';
import Button from '../../../ui/Button.js';
import Card from '../../../ui/layout/Card.js';
import { HandIcon } from '../../../ui/icons.js';
import PersonAvatar from '../../shared/PersonAvatar.js';
import CardHeading from '../../../ui/layout/CardHeading.js';

export default function SuggestionCard({ member: suggestion, onNudge }) {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const { member, why } = suggestion;
  const { id: userId, displayName: name } = member;

  return (
    <Card testID="nudge-suggestion">
      <CardHeading
        left={<PersonAvatar userId={userId} size={40} />}
        title={`Check in with ${name}?`}
        detail={why}
        dismissLabel="Not today"
        onDismiss={() => dispatch(suggestionSkipped({ userId, today }))}
      />
      <Button
        small
        variant="secondary"
        icon={HandIcon}
        title={`Nudge ${name}`}
        onPress={() => onNudge(userId)}
      />
    </Card>
  );
}

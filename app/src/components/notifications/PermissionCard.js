import { useDispatch, useSelector } from 'react-redux';
import { promptAnswered, selectPrompt } from '../../store/notifications/notificationsSlice.js';
import { selectMembers } from '../../store/roomSelectors.js';
import Button from '../../ui/Button.js';
import Card from '../../ui/layout/Card.js';
import { BellIcon } from '../../ui/icons.js';
import CardHeading from '../../ui/layout/CardHeading.js';
import { usePermission } from './usePermission.js';

/** Offered once, when there first is a teammate to hear from. */
export default function PermissionCard() {
  const dispatch = useDispatch();
  const hasTeammates = useSelector((state) => selectMembers(state).length > 1);
  const prompt = useSelector(selectPrompt);
  const { permission, ask } = usePermission();
  if (!hasTeammates || prompt || permission !== 'askable') return null;

  return (
    <Card>
      <CardHeading
        title="Hear from your team"
        detail="Know when someone nudges you, gives you a to-do or adds an event."
        dismissLabel="Not now"
        onDismiss={() => dispatch(promptAnswered('declined'))}
      />
      <Button
        small
        variant="secondary"
        icon={BellIcon}
        title="Turn on notifications"
        onPress={ask}
      />
    </Card>
  );
}

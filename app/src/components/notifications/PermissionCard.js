import { createSelector } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { hasSomethingAhead } from '../../../../core/reminders/planReminders.js';
import { remindsWhenClosed } from '../../notifications/reminderSchedule';
import { selectToday } from '../../store/deviceSlice.js';
import { promptAnswered, selectPrompt } from '../../store/notifications/notificationsSlice.js';
import { selectMembers, selectRoomState } from '../../store/roomSelectors.js';
import { selectUserId } from '../../store/sessionSlice.js';
import Button from '../../ui/Button.js';
import Card from '../../ui/layout/Card.js';
import { BellIcon } from '../../ui/icons.js';
import CardHeading from '../../ui/layout/CardHeading.js';
import { usePermission } from './usePermission.js';

const FOR_TEAM = {
  title: 'Hear from your team',
  detail: 'Know when someone nudges you, gives you a to-do or adds an event.',
  refusal: 'declined',
};
const FOR_REMINDERS = {
  title: 'Be reminded in time',
  detail: `Hear what is due, and from your team, ${remindsWhenClosed ? 'even with the app closed' : 'while Goal Rooms is open in a tab'}.`,
  refusal: 'declinedReminders',
};

const selectHasSomethingAhead = createSelector(
  [(state) => selectRoomState(state), selectUserId, selectToday],
  hasSomethingAhead,
);

function selectOffer(state) {
  const prompt = selectPrompt(state);
  if (prompt && prompt !== FOR_TEAM.refusal) return null;
  if (selectHasSomethingAhead(state)) return FOR_REMINDERS;
  return !prompt && selectMembers(state).length > 1 ? FOR_TEAM : null;
}

/** Offered once when there first is a teammate to hear from, and once for the first reminder. */
export default function PermissionCard({ otherwise }) {
  const dispatch = useDispatch();
  const { permission, ask } = usePermission();
  const offer = useSelector((state) => permission === 'askable' && selectOffer(state));
  if (!offer) return otherwise;

  return (
    <Card>
      <CardHeading
        title={offer.title}
        detail={offer.detail}
        dismissLabel="Not now"
        onDismiss={() => dispatch(promptAnswered(offer.refusal))}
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

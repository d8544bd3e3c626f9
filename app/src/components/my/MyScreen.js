import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSelector } from 'react-redux';
import { APP_VERSION } from '../../config/environment';
import { selectUserId } from '../../store/sessionSlice.js';
import AppText from '../../ui/AppText.js';
import Card from '../../ui/layout/Card.js';
import { AlarmClockIcon, MessageCircleIcon } from '../../ui/icons.js';
import ListRow from '../../ui/layout/ListRow.js';
import Screen from '../../ui/layout/Screen.js';
import NotificationSettings from '../notifications/NotificationSettings.js';
import PolicyLinks from '../safety/PolicyLinks.js';
import ChangePasswordRow from './ChangePasswordRow.js';
import DeleteAccountCard from './DeleteAccountCard.js';
import LeaveRoomRow from './LeaveRoomRow.js';
import MyCalendarRow from './MyCalendarRow.js';
import ProfileCard from './ProfileCard.js';
import SignOutRow from './SignOutRow.js';
import ThemeCard from './ThemeCard.js';

/** A tab of the room, and also a screen of its own above the Room list. */
export default function MyScreen({ navigation }) {
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const userId = useSelector(selectUserId);
  if (!userId) return null;

  return (
    <Screen edges={isTab ? [] : ['bottom']}>
      <ProfileCard />
      <NotificationSettings />
      <Card flush>
        <ListRow
          icon={AlarmClockIcon}
          title="Reminders"
          subtitle="Mornings, evenings and before events"
          chevron
          onPress={() => navigation.navigate('Reminders')}
        />
        <MyCalendarRow />
      </Card>
      <ThemeCard />
      <Card flush>
        <ListRow
          icon={MessageCircleIcon}
          title="Contact us"
          chevron
          onPress={() => navigation.navigate('Contact')}
        />
        <ChangePasswordRow />
        {isTab && <LeaveRoomRow />}
        <SignOutRow />
      </Card>
      <DeleteAccountCard />
      <PolicyLinks />
      <AppText variant="meta" tone="muted" center>
        Goal Rooms {APP_VERSION}
      </AppText>
    </Screen>
  );
}

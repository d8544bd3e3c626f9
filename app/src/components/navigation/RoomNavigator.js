import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';
import { selectCurrentRoomId } from '../../store/roomSelectors.js';
import { TABS } from './screens.js';
import TabBar from './TabBar.js';
import TabFrame from './TabFrame.js';

const Tabs = createBottomTabNavigator();
const drawTabBar = (props) => <TabBar {...props} />;

export default function RoomNavigator() {
  const roomId = useSelector(selectCurrentRoomId);

  return (
    <Tabs.Navigator
      tabBar={drawTabBar}
      screenOptions={{ headerShown: false }}
      // The key keeps one room's filters out of the next. My is the same in every room.
      screenLayout={({ route, children }) => (
        <TabFrame key={route.name === 'My' ? undefined : roomId}>{children}</TabFrame>
      )}
    >
      {TABS.map(({ name, component, title, icon }) => (
        <Tabs.Screen key={name} name={name} component={component} options={{ title, icon }} />
      ))}
    </Tabs.Navigator>
  );
}

import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { factsLine } from '../../../../core/text.js';
import { reportError } from '../../services/crashReports';
import { selectUserId } from '../../store/sessionSlice.js';
import { clearToasts } from '../../ui/feedback/toast.js';
import { coverLastTap } from '../../ui/overlays/lastTap.js';
import { forgetDocuments } from '../../ui/sharing/documents';
import { themed } from '../../ui/useTheme.js';
import LastMemberQuestion from '../my/LastMemberQuestion.js';
import NotificationHost from '../notifications/NotificationHost.js';
import ReplanHost from '../progress/replan/ReplanHost.js';
import ShareHost from '../resources/share/ShareHost.js';
import ReportAbuseHost from '../safety/ReportAbuseHost.js';
import { createLinking, stackAt } from './linking.js';
import RoomHeader from './RoomHeader.js';
import RoomNavigator from './RoomNavigator.js';
import { needsRoom, SIGNED_OUT_SCREENS, STACK_SCREENS } from './screens.js';
import StackFrame from './StackFrame.js';
import StackHeader from './StackHeader.js';

const Stack = createStackNavigator();
const useNavigationTheme = themed(({ colors, scheme }) => ({
  ...DefaultTheme,
  dark: scheme === 'dark',
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.border,
    notification: colors.danger,
  },
}));
const DOCUMENT_TITLE = {
  formatter: (options) => factsLine(options?.title, 'Goal Rooms'),
};

const drawScreens = (screens) =>
  screens.map(({ name, component, title, options }) => (
    <Stack.Screen key={name} name={name} component={component} options={{ title, ...options }} />
  ));
const drawFrame = ({ route, children }) => (
  <StackFrame needsRoom={needsRoom(route.name)}>{children}</StackFrame>
);
const drawStackHeader = (props) => <StackHeader {...props} />;
const drawRoomHeader = ({ navigation }) => <RoomHeader navigation={navigation} />;

export default function SessionNavigator({ initialState }) {
  const theme = useNavigationTheme();
  const store = useStore();
  const userId = useSelector(selectUserId);
  const container = useNavigationContainerRef();
  const linking = useMemo(() => createLinking(store), [store]);
  const shownUserId = useRef(userId);
  // The sign-in screen's `next` is the link that was opened while signed out.
  const nextPath = useRef('');
  const shownRouteKey = useRef(null);

  function handleStateChange() {
    const [first] = container.getRootState().routes;
    if (first.name === 'SignIn') nextPath.current = first.params?.next ?? '';
    const { key } = container.getCurrentRoute();
    if (key !== shownRouteKey.current) coverLastTap();
    shownRouteKey.current = key;
  }

  // A toast may hold a nudge's words, or an Undo, which are not for the next user.
  useEffect(() => (userId ? clearToasts : undefined), [userId]);

  useEffect(() => {
    if (shownUserId.current === userId || !container.isReady()) return;
    shownUserId.current = userId;
    if (userId) container.resetRoot(stackAt(nextPath.current, store.getState()));
    else forgetDocuments().catch(reportError);
  }, [userId, container, store]);

  return (
    <NavigationContainer
      ref={container}
      linking={linking}
      initialState={initialState}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      onReady={handleStateChange}
      onStateChange={handleStateChange}
    >
      <Stack.Navigator screenOptions={{ headerMode: 'screen', cardStyle: styles.card }}>
        {userId ? (
          <Stack.Group screenOptions={{ header: drawStackHeader }} screenLayout={drawFrame}>
            {drawScreens(STACK_SCREENS)}
            <Stack.Screen
              name="Room"
              component={RoomNavigator}
              options={{ header: drawRoomHeader }}
            />
          </Stack.Group>
        ) : (
          <Stack.Group screenOptions={{ headerShown: false }}>
            {drawScreens(SIGNED_OUT_SCREENS)}
          </Stack.Group>
        )}
      </Stack.Navigator>
      {userId && <NotificationHost key={userId} />}
      <LastMemberQuestion />
      <ReplanHost />
      <ReportAbuseHost />
      <ShareHost />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  // Without it a browser lets the card grow with its content, and no list is virtualised.
  card: { flex: 1 },
});

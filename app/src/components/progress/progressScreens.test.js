import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { Share } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { addDays, dateOf } from '../../../../core/dates.js';
import { createRoom, signUp } from '../../../../server/testing/people.js';
import { savedSession } from '../../services/savedSession';
import { startAppStore } from '../../store/appStore.js';
import { roomOpened } from '../../store/roomsSlice.js';
import { selectRoomsLoaded } from '../../store/roomSelectors.js';
import MemberRow from './MemberRow.js';
import { progressScreens } from './screens.js';
import TeamProgressCard from './TeamProgressCard.js';

const TEST_API_URL = process.env.TEST_API_URL;
const Stack = createStackNavigator();
const dateIn = (days) => addDays(dateOf(Date.now()), days);
const onInvite = jest.fn();
let stopStore;

afterEach(() => stopStore?.());

function Home() {
  return (
    <>
      <MemberRow onInvite={onInvite} />
      <TeamProgressCard />
    </>
  );
}

/** Ana's phone, ten days into a room where Ben has 3 of 4 done and 1 overdue, and 2 are unassigned. */
async function renderHome() {
  const [ana, ben] = [await signUp(TEST_API_URL, 'Ana'), await signUp(TEST_API_URL, 'Ben')];
  const room = await createRoom([ana, ben], { startDate: dateIn(-10), endDate: dateIn(9) });
  const bens = ['Read', 'Measure', 'Count', 'Draw'].map((title) => ({
    title,
    assigneeId: ben.id,
    dueDate: dateIn(-1),
  }));
  const todos = await ana.post(`/rooms/${room.id}/todos/batch`, {
    todos: [...bens, { title: 'Print' }, { title: 'Present' }],
  });
  for (const { id } of todos.slice(0, 3)) await ben.patch(`/todos/${id}`, { status: 'done' });

  await savedSession.save({ token: ana.token, user: ana.user });
  const { store, stop } = startAppStore();
  stopStore = stop;
  render(
    <Provider store={store}>
      <SafeAreaProvider>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ animation: 'none' }}>
            {[{ name: 'Room', component: Home }, ...progressScreens].map(({ name, component }) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </SafeAreaProvider>
    </Provider>,
  );
  await waitFor(() => expect(selectRoomsLoaded(store.getState())).toBe(true));
  await act(async () => store.dispatch(roomOpened(room.id)));
  await screen.findByText('Team progress');
  return { ana, ben };
}

const press = async (text) => fireEvent.press(await screen.findByText(text));

test('the member row names each rate and mark, and a tap invites', async () => {
  await renderHome();
  fireEvent.press(screen.getByRole('button', { name: 'Ben, 75%, Behind by 1' }));
  expect(onInvite).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Nobody has this yet')).toBeOnTheScreen();
});

test('a finger and a screen reader both step through the days of the chart', async () => {
  await renderHome();
  await press('Team progress');
  const chart = await screen.findByLabelText(
    /^Burn-up chart.*3 of 6 done, with 10 of 20 days gone/,
  );
  expect(chart).toHaveAccessibilityValue({ text: 'Today: 3 of 6 done, ideal 3, 6 added' });
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(chart).toHaveAccessibilityValue({ now: 11 });
  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 0 } });
  expect(chart).toHaveAccessibilityValue({ now: 0 });
});

test("taking a to-do from a person's page changes their status", async () => {
  const { ben } = await renderHome();
  await press('Team progress');
  fireEvent.press(within(await screen.findByTestId(`person-${ben.id}`)).getByText('Ben'));
  await screen.findByText('1 to-do is past its due date.');
  fireEvent.press(screen.getByRole('button', { name: 'Options for Draw' }));
  await press('Take this one');
  expect(await screen.findByText('All 3 are done.')).toBeOnTheScreen();
});

test("Split evenly levels the load, and the summary goes to the system's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await renderHome();
  await press('Team progress');
  await press('Split evenly');
  await press('Assign 2 to-dos');
  await waitFor(() => expect(screen.queryByLabelText(/^Unassigned: /)).toBeNull());
  await press('Summary');
  await press('Share');
  expect(share.mock.calls[0][0].message).toContain('○ Print (Ana)');
});

import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Dimensions, Share } from 'react-native';
import { addDays, dateOf } from '../../../../core/dates.js';
import { createRoom } from '../../../../server/testing/people.js';
import { newPerson, renderPart } from '../../../test/renderApp.js';
import { roomOpened } from '../../store/roomsSlice.js';
import { selectRoomsLoaded } from '../../store/roomSelectors.js';
import MemberRow from './home/MemberRow.js';
import { progressScreens } from './screens.js';
import OutlookCard from './home/OutlookCard.js';
import TeamStanding from './home/TeamStanding.js';

const Stack = createStackNavigator();
const dateIn = (days) => addDays(dateOf(Date.now()), days);
const onInvite = jest.fn();

function Home() {
  return (
    <>
      <MemberRow onInvite={onInvite} />
      <TeamStanding />
      <OutlookCard />
    </>
  );
}

/** Ana's phone, ten days into a room where Ben has 3 of 4 done and 1 overdue, and 2 are unassigned. */
async function renderHome() {
  const [ana, ben] = [await newPerson('Ana'), await newPerson('Ben')];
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

  const store = await renderPart(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ animation: 'none' }}>
        {[{ name: 'Room', component: Home }, ...progressScreens].map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
    ana,
    selectRoomsLoaded,
  );
  await act(async () => store.dispatch(roomOpened(room.id)));
  await screen.findByText('Team progress');
  return { ana, ben };
}

const pressText = async (text) => fireEvent.press(await screen.findByText(text));

test('the member row names each rate and mark, and a tap invites', async () => {
  await renderHome();
  fireEvent.press(screen.getByRole('button', { name: 'Ben, 75%, Behind by 1' }));
  expect(onInvite).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Nobody has this yet')).toBeOnTheScreen();
});

test('a finger and a screen reader both step through the days of the chart', async () => {
  await renderHome();
  await pressText('Team progress');
  const chart = await screen.findByLabelText(
    /^Burn-up chart.*3 of 6 done, with 10 of 20 days gone/,
  );
  expect(chart).toHaveAccessibilityValue({ text: 'Today: 3 of 6 done, plan 4, 6 added' });
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(chart).toHaveAccessibilityValue({ now: 11 });
  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 0 } });
  expect(chart).toHaveAccessibilityValue({ now: 0 });
});

test("taking a to-do from a person's page changes their status", async () => {
  const { ben } = await renderHome();
  await pressText('Team progress');
  fireEvent.press(within(await screen.findByTestId(`person-${ben.id}`)).getByText('Ben'));
  await screen.findByText('1 to-do is past its due date.');
  fireEvent.press(screen.getByRole('button', { name: 'Options for Draw' }));
  await pressText('Take this one');
  expect(await screen.findByText('All 3 are done.')).toBeOnTheScreen();
});

test("Split evenly levels the load, and the summary goes to the system's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await renderHome();
  await pressText('Team progress');
  await pressText('Split evenly');
  await pressText('Assign 2 to-dos');
  await waitFor(() => expect(screen.queryByLabelText(/^Unassigned: /)).toBeNull());
  await pressText('Report');
  await pressText('Share as text');
  expect(share.mock.calls[0][0].message).toContain('○ Print (Ana)');
});

test('the report is shared as a PDF and as CSV, and closing the print dialog is no failure', async () => {
  await renderHome();
  await pressText('Team progress');
  await pressText('Report');
  await screen.findByText('0 of 3 on time');
  async function shared(title) {
    shareAsync.mockClear();
    await pressText(title);
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    await waitFor(() => expect(screen.getByRole('button', { name: 'Print' })).toBeEnabled());
    return new File(shareAsync.mock.calls[0][0]);
  }
  const pdf = await shared('Share as PDF');
  expect(pdf.name).toMatch(/report.*\.pdf$/);
  expect(await pdf.text()).toContain('Measure');
  const csv = await shared('CSV');
  expect([...(await csv.bytes()).slice(0, 4)]).toEqual([0xef, 0xbb, 0xbf, 0x22]);

  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  fireEvent.press(screen.getByRole('button', { name: 'Print' }));
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  await waitFor(() => expect(screen.getByRole('button', { name: 'CSV' })).toBeEnabled());
  expect(screen.queryByText('Couldn’t make the report')).toBeNull();
  printAsync.mockRejectedValueOnce(new Error('No printer'));
  fireEvent.press(screen.getByRole('button', { name: 'Print' }));
  await screen.findByText('Couldn’t make the report');
});

test('large text moves a person’s facts under their name, where they have the whole width', async () => {
  const usual = Dimensions.get('window');
  const { ben } = await renderHome();
  await pressText('Team progress');
  const line = within(await screen.findByTestId(`person-${ben.id}`));
  const besideRing = () => within(line.getAllByRole('button')[0]).queryByText('Behind by 1');
  expect(besideRing()).not.toBeNull();

  act(() => Dimensions.set({ window: { ...usual, width: 320, fontScale: 1.6 } }));
  expect(besideRing()).toBeNull();
  expect(line.getByText('Behind by 1')).toBeOnTheScreen();
  act(() => Dimensions.set({ window: usual }));
});

test('no card only repeats the headline, or charts an empty fortnight', async () => {
  const { ben } = await renderHome();
  await pressText('Team progress');
  await screen.findByText('Workload');
  expect(screen.queryByText('Categories')).toBeNull();

  const cy = await newPerson('Cy');
  const [{ inviteCode }] = await ben.get('/rooms');
  await cy.post('/rooms/join', { code: inviteCode });
  fireEvent.press(within(await screen.findByTestId(`person-${cy.id}`)).getByText('Cy'));
  await screen.findByText('Mute Cy');
  expect(screen.queryByText('Last 14 days')).toBeNull();
});

import { screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { Linking, Platform } from 'react-native';
import { setOnline } from '../../../test/network.js';
import { newPerson, press, renderPart } from '../../../test/renderApp.js';
import MyCalendarRow from './MyCalendarRow.js';

const shownAddress = async () => (await screen.findByTestId('calendar-address')).props.children;
const statusOf = async (url) => (await fetch(url)).status;

async function openSheet() {
  await renderPart(<MyCalendarRow />, await newPerson('Ana'));
  await press(/^My calendar/);
}

test('the address is made when asked for, shown once, renewed and turned off', async () => {
  await openSheet();
  await press('Get my address');
  const first = await shownAddress();
  await press('Copy address');
  expect([await getStringAsync(), await statusOf(first)]).toEqual([first, 200]);

  await press('Close');
  await press(/^My calendar/);
  await screen.findByText(/^On since/);
  await press('Get a new address');
  await press('New address');
  const second = await shownAddress();
  expect([await statusOf(first), await statusOf(second)]).toEqual([404, 200]);

  await press('Turn off');
  await press('Turn it off');
  await screen.findByRole('button', { name: 'Get my address' });
  expect(await statusOf(second)).toBe(404);
});

test('an iPhone hands the address to its calendar', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openSheet();
  await press('Get my address');
  const url = await shownAddress();
  if (Platform.OS === 'android') return expect(screen.queryByText('Add to Calendar')).toBeNull();
  await press('Add to Calendar');
  expect(openURL).toHaveBeenCalledWith(url.replace('http:', 'webcal:'));
});

test('offline it says so, and goes on once the connection is back', async () => {
  await renderPart(<MyCalendarRow />, await newPerson('Ana'));
  setOnline(false);
  await press(/^My calendar/);
  await screen.findByText(/^This needs a connection/);
  setOnline(true);
  await screen.findByRole('button', { name: 'Get my address' });
  await waitFor(() => expect(screen.queryByText(/^This needs a connection/)).toBeNull());
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { dateOf } from '../../../../core/dates.js';
import { createRoom } from '../../../../server/testing/people.js';
import { fill, newPerson, press, renderApp } from '../../../test/renderApp.js';
import { endAfterMove } from './eventTimes.js';

test('a time on the wheel is saved although news arrives, and shows on home', async () => {
  const [ana, ben] = [await newPerson('Ana'), await newPerson('Ben')];
  const path = `/rooms/${(await createRoom([ana, ben])).id}/events`;
  const evening = new Date(2020, 0, 15, 19, 30);
  const report = () =>
    fireEvent(screen.getByTestId('native-picker'), 'change', { type: 'set' }, evening);
  await renderApp(ana);
  await press('This week, open the calendar');
  await press('Add event');
  await fill('Title', 'Rehearsal');
  await press('Start: 09:00');
  await screen.findByTestId('native-picker');

  // iOS reports each turn of the wheel; Android reports only the answer.
  if (Platform.OS === 'ios') report();
  await ben.post(path, { title: 'Lunch', date: dateOf(Date.now()), allDay: true });
  await screen.findAllByText('Lunch', { includeHiddenElements: true });
  if (Platform.OS === 'ios') await press('Confirm');
  else report();
  await screen.findByRole('button', { name: 'End: 20:30' });
  await press('Save');

  await screen.findByText('19:30–20:30');
  await waitFor(async () => expect((await ben.get(path))[1]?.startTime).toBe('19:30'));
  await press('Home', 'tab');
  await screen.findByRole('button', { name: /^Today .*: Lunch, All day; Rehearsal, 19:30–20:30$/ });
});

test('moving the start keeps the length of an event, within the day', () => {
  expect(endAfterMove({ startTime: '09:00', endTime: '09:45' }, '13:30')).toBe('14:15');
  expect(endAfterMove({ startTime: '09:00', endTime: '12:00' }, '22:30')).toBe('23:59');
  expect(endAfterMove({ startTime: '09:00', endTime: '08:00' }, '07:00')).toBe('08:00');
});

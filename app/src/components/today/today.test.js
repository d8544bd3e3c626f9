import { fireEvent, screen, within } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { dateOf } from '../../../../core/dates.js';
import { PHOTOS_PER_TODO } from '../../../../core/limits.js';
import { uploadPicture } from '../../../../server/areas/media/testImages.js';
import { createRoom } from '../../../../server/testing/people.js';
import { newPerson, press, renderApp } from '../../../test/renderApp.js';
import TodayRow from './TodayRow.js';

jest.mock('./TodayRow.js', () => jest.fn(jest.requireActual('./TodayRow.js').default));

const tick = async (name) => fireEvent.press(await screen.findByRole('checkbox', { name }));

test('a tick redraws its own row of Today, and only the last one is felt', async () => {
  const ana = await newPerson('Ana');
  const room = await createRoom([ana]);
  const due = { assigneeId: ana.id, dueDate: dateOf(Date.now()) };
  const todos = ['Read', 'Write'].map((title) => ({ title, ...due }));
  await ana.post(`/rooms/${room.id}/todos/batch`, { todos });
  await renderApp(ana);
  await screen.findByText('2 to do');

  TodayRow.mockClear();
  await tick('Read');
  await screen.findByText('1 of 2 done');
  const redrawn = new Set(TodayRow.mock.calls.map(([{ record }]) => record.title));
  expect(redrawn).toEqual(new Set(['Read']));
  expect(impactAsync).not.toHaveBeenCalled();

  await tick('Write');
  await within(screen.getByTestId('today')).findByText('All done');
  await screen.findByText(/finished “Write”/);
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('a to-do that holds all the photos it can opens no picker', async () => {
  const ana = await newPerson('Ana');
  const room = await createRoom([ana]);
  const photoKeys = [];
  while (photoKeys.length < PHOTOS_PER_TODO) photoKeys.push(await uploadPicture(ana));
  const todo = { title: 'Read', assigneeId: ana.id, dueDate: dateOf(Date.now()), photoKeys };
  await ana.post(`/rooms/${room.id}/todos`, todo);
  await renderApp(ana);

  await press('Options for Read');
  await screen.findByText('It has no room for another photo.');
  expect(screen.getByText('Move to tomorrow')).toBeOnTheScreen();
  expect(screen.queryByText('Choose from library')).toBeNull();
});

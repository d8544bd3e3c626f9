import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { createRoom } from '../../../../server/testing/people.js';
import { fill, newPerson, press, renderApp } from '../../../test/renderApp.js';
import TodoFacts from './detail/TodoFacts.js';

// Every row draws its facts, so their calls count the rows' redraws.
jest.mock('./detail/TodoFacts.js', () =>
  jest.fn(jest.requireActual('./detail/TodoFacts.js').default),
);

/** Ana's phone on the To-dos tab, with `batches` of to-dos in the room. */
async function renderTodos(...batches) {
  const ana = await newPerson('Ana');
  const room = await createRoom([ana]);
  const path = `/rooms/${room.id}/todos`;
  for (const todos of batches) await ana.post(`${path}/batch`, { todos });
  await renderApp(ana);
  await press('To-dos', 'tab');
  const expectStored = (fields) =>
    waitFor(async () => expect((await ana.get(path))[0]).toMatchObject(fields));
  return { expectStored };
}

test('among 2,000 to-dos few rows are drawn, and a tick redraws only its own', async () => {
  const batches = Array.from({ length: 10 }, (_, part) =>
    Array.from({ length: 200 }, (__, at) => ({
      title: `Task ${part}-${at}`,
      category: `Part ${part}`,
    })),
  );
  const { expectStored } = await renderTodos(...batches);
  const box = await screen.findByRole('checkbox', { name: 'Task 0-0' });
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);

  const drawList = jest.spyOn(FlatList.prototype, 'render');
  TodoFacts.mockClear();
  fireEvent.press(box);
  expect(box).toBeChecked();
  await expectStored({ status: 'done' });
  expect(new Set(TodoFacts.mock.calls.map(([{ todo }]) => todo.title))).toEqual(
    new Set(['Task 0-0']),
  );
  expect(drawList).not.toHaveBeenCalled();
  drawList.mockRestore();
});

test('the return key adds a to-do and keeps the keyboard for the next', async () => {
  const { expectStored } = await renderTodos();
  const input = await screen.findByLabelText('Add a to-do to Uncategorised');
  expect(input).toHaveProp('submitBehavior', 'submit');
  fireEvent.changeText(input, '자료 조사');
  fireEvent(input, 'submitEditing');
  expect(input).toHaveDisplayValue('');
  await expectStored({ title: '자료 조사', source: 'manual' });
});

test('a memo is saved by going back with the keyboard still open', async () => {
  const { expectStored } = await renderTodos([{ title: 'Print the poster' }]);
  fireEvent.press(await screen.findByText('Print the poster'));
  await fill('Memo', 'Matte, A1');
  await press('Back');
  await expectStored({ memo: 'Matte, A1' });
});

test('without a model the review list says why, and still takes my own to-do', async () => {
  const { expectStored } = await renderTodos();
  await press('Suggest to-dos');
  expect(await screen.findByText('AI is turned off on this server.')).toBeOnTheScreen();
  await press('Add my own');
  await fill('Title', 'Ask the teacher');
  await press('Add to the list');
  await press('Add 1 to-do');
  await expectStored({ title: 'Ask the teacher', source: 'manual' });
});

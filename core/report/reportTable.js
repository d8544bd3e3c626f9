import { hoursOf } from '../progress/sizes.js';
import { byId, nameOf } from '../roomState.js';

const yesOrNo = (holds) => (holds ? 'yes' : 'no');

/** A heading row, then a row for each to-do and each copy of an Everyone to-do. */
export function reportTable({ state, stories }) {
  const name = (id) => (id ? nameOf(state, id) : null);
  const columns = {
    Title: ({ todo }) => todo.title,
    Category: ({ todo }) => byId(state.categories).get(todo.categoryId)?.name,
    Person: ({ ownerId }) => name(ownerId),
    'For everyone': ({ todo }) => yesOrNo(todo.groupId),
    Status: ({ todo }) => todo.status,
    Size: ({ todo }) => todo.size,
    'Estimated hours': ({ todo }) => hoursOf(todo),
    'First date': ({ firstDate }) => firstDate,
    Due: ({ dueDay }) => dueDay,
    Done: ({ doneOn }) => doneOn,
    'On time': ({ doneOn, daysLate }) => doneOn && yesOrNo(daysLate === 0),
    'Days late': ({ daysLate }) => daysLate,
    'Times put off': ({ putOffBy }) => putOffBy.length,
    'Taken over from': ({ takenOverFrom }) => name(takenOverFrom),
    'Ticked by': ({ todo }) => name(todo.doneBy),
    'Tick received': ({ receivedOn }) => receivedOn,
  };
  const cellsOf = (story) => Object.values(columns).map((cell) => cell(story) ?? null);
  return [Object.keys(columns), ...stories.map(cellsOf)];
}

import { fireEvent, render, screen } from '@testing-library/react-native';
import Avatar from './Avatar.js';
import Checkbox from './Checkbox.js';
import ProgressRing from './feedback/ProgressRing.js';
import SwitchRow from './SwitchRow.js';

test.each([
  ['anna', 'A'],
  ['민준', '민'],
  ['👨‍👩‍👧‍👦 Kims', '👨‍👩‍👧‍👦'],
])('the avatar of %s shows %s', (name, initial) => {
  render(<Avatar id="user-1" name={name} />);
  expect(screen.getByText(initial, { includeHiddenElements: true })).toBeTruthy();
});

test('a checkbox and a switch state their value and ask for the opposite', () => {
  const handleChange = jest.fn();
  render(
    <>
      <Checkbox label="Read" checked={false} onChange={handleChange} />
      <SwitchRow title="Nudges" value onChange={handleChange} />
    </>,
  );
  fireEvent.press(screen.getByRole('checkbox', { name: 'Read', checked: false }));
  fireEvent.press(screen.getByRole('switch', { name: 'Nudges', checked: true }));
  expect(handleChange.mock.calls).toEqual([[true], [false]]);
});

test('a labelled ring speaks its value', () => {
  render(<ProgressRing label="Anna" percent={25} />);
  expect(screen.getByRole('progressbar', { name: 'Anna' })).toHaveAccessibilityValue({ now: 25 });
});

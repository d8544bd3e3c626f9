import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateField from '../forms/DateField.js';
import TimeField from '../forms/TimeField.js';
import MonthGrid from './MonthGrid.js';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function openPicker(name) {
  press(name);
  return (await screen.findByTestId('native-picker')).props;
}

// iOS reports every turn of the wheel and has buttons of its own; Android reports only the answer.
function turnWheel(date) {
  if (Platform.OS === 'ios') report('set', date);
}

function confirm(date) {
  if (Platform.OS === 'ios') press('Confirm');
  else report('set', date);
}

function cancel() {
  if (Platform.OS === 'ios') press('Cancel');
  else report('dismissed');
}

function report(type, date) {
  fireEvent(screen.getByTestId('native-picker'), 'change', { type }, date);
}

describe('the time field', () => {
  test('opens a 24-hour wheel at its time', async () => {
    render(<TimeField label="Start" value="18:05" onChange={jest.fn()} />);
    const { mode, display, is24Hour, value } = await openPicker('Start: 18:05');
    expect({ mode, display, is24Hour }).toEqual({
      mode: 'time',
      display: 'spinner',
      is24Hour: true,
    });
    expect([value.getHours(), value.getMinutes()]).toEqual([18, 5]);
  });

  test('keeps 19:30 on the wheel when the screen changes behind it', async () => {
    const [staleChange, handleChange] = [jest.fn(), jest.fn()];
    const evening = new Date(2020, 0, 15, 19, 30);
    render(<TimeField label="Start" value="09:00" onChange={staleChange} />);
    await openPicker(/^Start/);
    turnWheel(evening);
    const before = screen.getByTestId('native-picker').props;

    screen.rerender(<TimeField label="Start" value="10:00" onChange={handleChange} />);

    // Android's dialog is turned back to `value` whenever either of these changes.
    const after = screen.getByTestId('native-picker').props;
    expect(after.value).toEqual(before.value);
    expect(after.onChange).toBe(before.onChange);
    confirm(evening);
    await waitFor(() => expect(handleChange.mock.calls).toEqual([['19:30']]));
    expect(staleChange).not.toHaveBeenCalled();
  });

  test('changes nothing when cancelled, and opens again', async () => {
    const handleChange = jest.fn();
    render(<TimeField label="Start" value="09:00" onChange={handleChange} />);
    await openPicker(/^Start/);
    turnWheel(new Date(2020, 0, 15, 11, 0));
    cancel();
    expect(screen.queryByTestId('native-picker')).toBeNull();
    expect((await openPicker(/^Start/)).value.getHours()).toBe(9);
    expect(handleChange).not.toHaveBeenCalled();
  });
});

describe('the date field', () => {
  test.each([0, 23])("gives the phone's own date for a pick at %i:30", async (hour) => {
    const handleChange = jest.fn();
    render(<DateField label="Due" value="2027-04-09" today="2027-04-01" onChange={handleChange} />);
    expect((await openPicker('Due: Fri 9 Apr')).value).toEqual(new Date(2027, 3, 9));
    const picked = new Date(2027, 3, 11, hour, 30);
    turnWheel(picked);
    confirm(picked);
    await waitFor(() => expect(handleChange).toHaveBeenCalledWith('2027-04-11'));
  });

  test('opens within its limits when it has no date', async () => {
    render(<DateField label="End" today="2027-04-01" min="2027-05-03" onChange={jest.fn()} />);
    const { value, minimumDate } = await openPicker('End: Choose a date');
    expect([value, minimumDate]).toEqual([new Date(2027, 4, 3), new Date(2027, 4, 3)]);
  });

  test('takes a preset and can be cleared', () => {
    const handleChange = jest.fn();
    const presets = [{ title: 'Tomorrow', date: '2027-04-02' }];
    render(
      <DateField
        label="Due"
        value="2027-04-09"
        presets={presets}
        clearable
        onChange={handleChange}
      />,
    );
    press('Tomorrow');
    press('Clear due');
    expect(handleChange.mock.calls).toEqual([['2027-04-02'], [null]]);
  });
});

describe('the month grid', () => {
  test.each([
    ['2027-02-10', 28],
    ['2028-02-10', 29],
    ['2027-05-31', 31],
    ['2027-08-01', 31],
  ])('shows every day of the month of %s', (value, days) => {
    render(<MonthGrid value={value} />);
    expect(screen.getAllByTestId(/^day-/)).toHaveLength(days);
  });

  test('says which day is today, which is chosen and what a dot means', () => {
    render(
      <MonthGrid value="2027-04-09" today="2027-04-09" marks={{ '2027-04-09': '2 events' }} />,
    );
    expect(screen.getByRole('button', { name: 'Fri 9 April, today, 2 events' })).toBeSelected();
  });

  test('pages over the new year up to its limit, then follows a new value', () => {
    render(<MonthGrid value="2027-12-31" max="2028-01-10" />);
    press('Next month');
    expect(screen.getByTestId('day-2028-01-10')).toBeEnabled();
    expect(screen.getByTestId('day-2028-01-11')).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
    screen.rerender(<MonthGrid value="2027-06-01" max="2028-01-10" />);
    expect(screen.getByText('June 2027')).toBeOnTheScreen();
  });
});

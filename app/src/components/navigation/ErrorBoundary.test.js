import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { reportError } from '../../services/crashReports';
import ErrorBoundary from './ErrorBoundary.js';

jest.mock('../../services/crashReports', () => ({ reportError: jest.fn() }));

test('a screen that throws is reported, and the way back restores the app', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const fault = new Error('Broken screen');
  let broken = true;
  function Page() {
    if (broken) throw fault;
    return <Text>Home</Text>;
  }

  render(
    <ErrorBoundary onReset={() => (broken = false)}>
      <Page />
    </ErrorBoundary>,
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(reportError.mock.calls).toEqual([[fault]]);

  fireEvent.press(screen.getByRole('button', { name: 'Back to the app' }));
  expect(screen.getByText('Home')).toBeOnTheScreen();
});

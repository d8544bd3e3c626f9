import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { newPerson, press, renderApp } from '../../../test/renderApp.js';
import { saveCsv } from '../../ui/sharing/documents';

test('a report that was shared leaves the device with its user', async () => {
  await renderApp(await newPerson('Ana'), 'goalrooms://app/account');
  await saveCsv('Title\nRead', 'report');
  const [uri] = shareAsync.mock.lastCall;
  expect(new File(uri).exists).toBe(true);

  await press('Sign out');
  await screen.findByText('Create an account');
  await waitFor(() => expect(new File(uri).exists).toBe(false));
});

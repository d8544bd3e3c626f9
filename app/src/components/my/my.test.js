import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { setOnline } from '../../../test/network.js';
import { fill, newPerson, press, renderPart } from '../../../test/renderApp.js';
import { queuedFiles } from '../../services/queuedFiles';
import { savedSession } from '../../services/savedSession';
import { selectPendingWrites } from '../../store/outbox/outboxSlice.js';
import ContactScreen from './ContactScreen.js';
import MyScreen from './MyScreen.js';

const Stack = createStackNavigator();

async function writeInquiry() {
  const ana = await newPerson('Ana');
  const store = await renderPart(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ animation: 'none' }}>
        <Stack.Screen name="My" component={MyScreen} />
        <Stack.Screen name="Contact" component={ContactScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
    ana,
  );
  await press('Contact us');
  await fill('Message', 'The chart is empty');
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///mock/shot.png' }] });
  await press('Attach a screenshot');
  await screen.findByText('Screenshot attached');
  return { ana, store };
}

test('an inquiry with a screenshot is sent', async () => {
  await writeInquiry();
  await press('Send');
  expect(await screen.findByText('Message sent')).toBeTruthy();
});

test("deleting the account takes the phone's session, writes and files with it", async () => {
  const { ana, store } = await writeInquiry();
  act(() => setOnline(false));
  await press('Send');
  await screen.findByText('Message saved');
  const [upload] = selectPendingWrites(store.getState());
  expect(await queuedFiles.read(ana.id, upload.id)).toBeDefined();
  // Holds the upload back, so that its file is still there when the account goes.
  const read = jest.spyOn(queuedFiles, 'read').mockReturnValue(new Promise(() => {}));
  act(() => setOnline(true));

  await press('Delete account');
  await press('Delete');
  await screen.findByText('Account deleted');

  read.mockRestore();
  expect(await queuedFiles.read(ana.id, upload.id)).toBeUndefined();
  expect(await savedSession.load()).toBeNull();
  await waitFor(async () => expect(String(await AsyncStorage.getAllKeys())).not.toContain(ana.id));
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { createRoom } from '../../../../server/testing/people.js';
import { saveAsync, sourceSize } from '../../../test/native/expo-image-manipulator.js';
import { setOnline } from '../../../test/network.js';
import { DENIED } from '../../../test/permissions.js';
import { newPerson, press, renderPart } from '../../../test/renderApp.js';
import { API_URL } from '../../config/environment';
import { queuedFiles } from '../../services/queuedFiles';
import { shrinkImage } from '../../services/shrinkImage.js';
import { roomOpened } from '../../store/roomsSlice.js';
import TodoPhotos from './TodoPhotos.js';

const HEIC = { uri: 'file:///mock/cache/IMG_1.HEIC', mimeType: 'image/heic' };

const thumbnail = () => screen.getByTestId('photo-thumbnail', { includeHiddenElements: true });

async function openTodo() {
  const ana = await newPerson('Ana');
  const room = await createRoom([ana]);
  const todo = await ana.post(`/rooms/${room.id}/todos`, { title: 'Draw the map' });
  const start = () =>
    renderPart(<TodoPhotos todoId={todo.id} />, ana, (state) => state.rooms.byId[room.id]);
  const store = await start();
  act(() => void store.dispatch(roomOpened(room.id)));

  const storedKey = () =>
    waitFor(async () => {
      const [{ photoKeys }] = await ana.get(`/rooms/${room.id}/todos`);
      expect(photoKeys).toHaveLength(1);
      return photoKeys[0];
    });
  return { ana, start, storedKey };
}

async function pickFromLibrary() {
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: [HEIC] });
  await press('Add photo');
  await press('Choose from library');
}

test.each([
  [3024, 4032, 1200, 1600],
  [4032, 3024, 1600, 1200],
  [800, 600, 800, 600],
])('a HEIC of %i by %i is saved as a JPEG of %i by %i', async (width, height, ...expected) => {
  Object.assign(sourceSize, { width, height });
  await shrinkImage(HEIC);
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  const saved = await saveAsync.mock.results[0].value;
  expect([saved.width, saved.height]).toEqual(expected);
});

test('a photo picked offline shows from its lasting file, survives a restart and is sent', async () => {
  const { ana, start, storedKey } = await openTodo();
  act(() => setOnline(false));
  await pickFromLibrary();
  await screen.findByRole('button', { name: 'Photo 1, waiting to upload' });
  const [{ uri }] = thumbnail().props.source;
  expect(uri.startsWith(Paths.document.uri)).toBe(true);

  // The cache is saved a moment after it changes.
  await waitFor(async () =>
    expect(String(await AsyncStorage.getAllKeys())).toContain('currentRoomId'),
  );
  await screen.unmountAsync();
  await start();
  await screen.findByRole('button', { name: 'Photo 1, waiting to upload' });

  act(() => setOnline(true));
  const key = await storedKey();
  await waitFor(() => expect(new File(uri).exists).toBe(false));
  expect(thumbnail().props.source).toEqual([
    {
      uri: `${API_URL}/media/${key}?size=thumbnail`,
      headers: { Authorization: `Bearer ${ana.token}` },
    },
  ]);
});

test('a photo from the camera is attached, and opens full screen', async () => {
  const { storedKey } = await openTodo();
  await press('Add photo');
  await press('Take a photo');
  await fireEventAsync(await screen.findByTestId('native-camera'), 'cameraReady');
  await press('Take photo');
  const key = await storedKey();
  await press('Photo 1');
  expect((await screen.findByTestId('photo-full')).props.source[0].uri).toContain(key);
});

async function expectLinkToSettings(option, subject) {
  await press('Add photo');
  await press(option);
  await screen.findByText(`No access to your ${subject}`);
  await press('Open Settings');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
}

test('denied access to the camera is explained, with a link to Settings', async () => {
  await openTodo();
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce(DENIED);
  await expectLinkToSettings('Take a photo', 'camera');
});

test('the picker works without access to the library, which is explained only if it fails', async () => {
  const { storedKey } = await openTodo();
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValueOnce(DENIED);
  await pickFromLibrary();
  await storedKey();

  ImagePicker.launchImageLibraryAsync.mockRejectedValueOnce(new Error('Not permitted'));
  await expectLinkToSettings('Choose from library', 'photos');
});

test('a full device is named, and nothing is attached', async () => {
  await openTodo();
  jest.spyOn(queuedFiles, 'keep').mockRejectedValueOnce(new Error('No space left on device'));
  await pickFromLibrary();
  await screen.findByText(/Free some space/);
  expect(screen.getByText('0 of 4')).toBeTruthy();
});

test('the viewer says when a photo fails to load, and tries again', async () => {
  const { storedKey } = await openTodo();
  await pickFromLibrary();
  await storedKey();
  await press('Photo 1');
  await fireEventAsync(await screen.findByTestId('photo-full'), 'error');
  await screen.findByText('Couldn’t load this photo.');
  await press('Try again');
  expect(screen.getByLabelText('Loading the photo')).toBeTruthy();
});

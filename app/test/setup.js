import 'react-native-gesture-handler/jestSetup';
import { setMaxListeners } from 'node:events';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { version } from 'react-native/package.json';
import { fetch } from './native/expo/fetch.js';
import { items as keychainItems } from './native/react-native-keychain.js';
import { setOnline } from './network.js';

// Without this address the app would fall back to port 3000, where a real server may be running.
if (!process.env.TEST_API_URL) throw new Error('The test server is not running.');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 10_000 });

// Animations then finish at once, inside act().
Object.defineProperty(Platform, 'isDisableAnimations', { value: true });
// The preset reports version 1000, for which React Navigation calls what phones no longer have.
const [major, minor, patch] = version.split('.').map(Number);
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });
// Node takes over ten listeners on one abort signal for a leak; a session holds a few more.
setMaxListeners(20);
AppState.currentState = 'active';
globalThis.fetch = fetch;

// React Native uploads a `{ uri }` part from the phone's disk. Here each image is the app's icon.
globalThis.FormData = class extends FormData {
  append(field, value, ...rest) {
    if (!value?.uri) return super.append(field, value, ...rest);
    const isImage = value.type.startsWith('image/');
    const bytes = readFileSync(
      isImage ? require.resolve('../assets/icon.png') : fileURLToPath(value.uri),
    );
    return super.append(field, new Blob([bytes], { type: value.type }), value.name);
  }
};

beforeEach(async () => {
  jest.clearAllMocks();
  setOnline(true);
  keychainItems.clear();
  await AsyncStorage.clear();
});

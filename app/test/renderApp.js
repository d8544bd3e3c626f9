// The app, or a part of it, on its real store and against the run's real server.
import { act, fireEventAsync, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { signUp } from '../../server/testing/people.js';
import App from '../App.js';
import { savedSession } from '../src/services/savedSession';
import { startAppStore } from '../src/store/appStore.js';
import AppFrame from '../src/ui/layout/AppFrame.js';

let stopStore;
afterEach(() => stopStore?.());

// A real server answers when it will, so React must run on its own scheduler, as in the app.
// In an act() environment it expects the test itself to cause every update.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

export const newPerson = (name) => signUp(process.env.TEST_API_URL, name);

export const keepSignedIn = ({ token, user }) => savedSession.save({ token, user });

/** Starts the app, signed in as `person` if given, as if `link` had launched it. */
export async function renderApp(person, link = null) {
  if (person) await keepSignedIn(person);
  const listeners = new Set();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  await renderAsync(<App />);
  return { openLink: (url) => act(async () => listeners.forEach((listener) => listener({ url }))) };
}

/** Returns the store. Rendering again is a restart: the device keeps its storage and files. */
export async function renderPart(element, person, isReady = () => true) {
  stopStore?.();
  if (person) await keepSignedIn(person);
  const { store, stop } = startAppStore();
  stopStore = stop;
  await waitFor(() => {
    expect(store.getState().session.status).not.toBe('loading');
    expect(isReady(store.getState())).toBeTruthy();
  });
  await renderAsync(
    <Provider store={store}>
      <SafeAreaProvider>
        <AppFrame>{element}</AppFrame>
      </SafeAreaProvider>
    </Provider>,
  );
  return store;
}

export const press = async (name, role = 'button') =>
  fireEventAsync.press(await screen.findByRole(role, { name }));

export const fill = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

export function setAppState(status) {
  const listeners = AppState.addEventListener.mock.calls.filter(([name]) => name === 'change');
  return act(async () => listeners.forEach(([, listener]) => listener(status)));
}

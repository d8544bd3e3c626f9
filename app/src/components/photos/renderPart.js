// For tests: one component on the app's real store, against the run's real server.
import { afterEach, expect } from '@jest/globals';
import { renderAsync, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { savedSession } from '../../services/savedSession';
import { startAppStore } from '../../store/appStore.js';
import AppFrame from '../../ui/AppFrame.js';

// Without it the app would call the default port, where a real server may be running.
if (!process.env.TEST_API_URL) throw new Error('The test server is not running.');

let stopStore;
afterEach(() => stopStore?.());

/** Rendering again is a restart: the device keeps its storage and files. */
export async function renderPart(element, person, isReady = () => true) {
  stopStore?.();
  if (person) await savedSession.save({ token: person.token, user: person.user });
  const { store, stop } = startAppStore();
  stopStore = stop;
  await waitFor(() => {
    expect(store.getState().session.status).not.toBe('loading');
    expect(isReady(store.getState())).toBeTruthy();
  });
  await renderAsync(
    <Provider store={store}>
      <AppFrame>{element}</AppFrame>
    </Provider>,
  );
  return store;
}

// For Jest: the whole app on a phone, against the run's real server.
import { jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../../App.js';
import { signUp } from '../../../../server/testing/people.js';
import { savedSession } from '../../services/savedSession';

export const newPerson = (name) => signUp(process.env.TEST_API_URL, name);

/** Starts the app, signed in as `person` if given, as if `link` had launched it. */
export async function launchApp(person, link = null) {
  if (person) await savedSession.save({ token: person.token, user: person.user });
  const listeners = new Set();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  // The server answers when it will, so its updates cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(<App />);
  return { openLink: (url) => act(async () => listeners.forEach((listener) => listener({ url }))) };
}

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
export const fill = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

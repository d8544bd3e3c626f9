// The server's half is tested with its own stand-in for Apple's keys. Tokens here are not JWTs, so
// the server refuses them without looking for any key.
import { createHash } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { isAvailableAsync, signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { press, renderPart } from '../../../test/renderApp.js';
import AppleSignInButton from './AppleSignInButton.js';

const NAME = 'Sign in with Apple';

async function renderButton() {
  const onError = jest.fn();
  await renderPart(<AppleSignInButton onError={onError} />);
  return onError;
}

test('the button shows only where Apple offers it', async () => {
  await renderButton();
  expect(Boolean(screen.queryByRole('button', { name: NAME }))).toBe(Platform.OS === 'ios');
});

test('cancelling is not an error', async () => {
  isAvailableAsync.mockResolvedValueOnce(true);
  const onError = await renderButton();
  await press(NAME);
  await screen.findByRole('button', { name: NAME });
  expect(signInAsync).toHaveBeenCalledTimes(1);
  expect(onError).not.toHaveBeenCalled();
});

test("Apple gets the nonce's hash, and the name it gives once outlasts a refusal", async () => {
  const requests = jest.spyOn(axios.defaults, 'adapter');
  isAvailableAsync.mockResolvedValueOnce(true);
  const onError = await renderButton();
  const credential = { identityToken: 'token', authorizationCode: 'code' };
  signInAsync
    .mockResolvedValueOnce({ ...credential, fullName: { givenName: 'Ana', familyName: 'Kim' } })
    .mockResolvedValueOnce({ ...credential, fullName: { givenName: null, familyName: null } });

  for (const count of [1, 2]) {
    await press(NAME);
    await waitFor(() => expect(onError).toHaveBeenCalledTimes(count));
  }

  expect(onError.mock.lastCall[0].message).toBe('Sign-in failed, try again');
  const [{ url, data }] = requests.mock.lastCall;
  const { nonce, ...sent } = JSON.parse(data);
  expect([url, sent]).toEqual(['/auth/apple', { ...credential, displayName: 'Ana Kim' }]);
  expect(signInAsync.mock.lastCall[0].nonce).toBe(createHash('sha256').update(nonce).digest('hex'));
});

import { Platform, Pressable } from 'react-native';

export const AppleAuthenticationScope = { FULL_NAME: 0, EMAIL: 1 };
export const AppleAuthenticationButtonType = { SIGN_IN: 0, CONTINUE: 1, SIGN_UP: 2 };
export const AppleAuthenticationButtonStyle = { WHITE: 0, WHITE_OUTLINE: 1, BLACK: 2 };

export const isAvailableAsync = jest.fn(async () => Platform.OS === 'ios');

export const signInAsync = jest.fn(async () => {
  throw Object.assign(new Error('The user canceled'), { code: 'ERR_REQUEST_CANCELED' });
});

export const formatFullName = ({ givenName, familyName }) =>
  [givenName, familyName].filter(Boolean).join(' ');

export function AppleAuthenticationButton({ onPress }) {
  return <Pressable role="button" aria-label="Sign in with Apple" onPress={onPress} />;
}

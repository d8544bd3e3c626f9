import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  formatFullName,
  isAvailableAsync,
  signInAsync,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { newId } from '../../services/newId.js';
import { signIn } from '../../store/sessionActions.js';
import Button from '../../ui/Button.js';
import { radius, sizes } from '../../ui/theme.js';
import { useTheme } from '../../ui/useTheme.js';

/** Draws nothing where Sign in with Apple is not available. */
export default function AppleSignInButton({ onError }) {
  const { scheme } = useTheme();
  const dispatch = useDispatch();
  const [isAvailable, setIsAvailable] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  // Apple gives the name once only, so it has to outlast a failed call to our server.
  const name = useRef(null);

  useEffect(() => {
    isAvailableAsync().then((available) => available && setIsAvailable(true));
  }, []);

  async function handlePress() {
    setIsBusy(true);
    try {
      const nonce = newId();
      const { identityToken, authorizationCode, fullName } = await signInAsync({
        requestedScopes: [AppleAuthenticationScope.FULL_NAME],
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      });
      name.current = (fullName && formatFullName(fullName)) || name.current;
      const displayName = name.current;
      await dispatch(signIn('apple', { identityToken, nonce, authorizationCode, displayName }));
    } catch (error) {
      setIsBusy(false);
      if (error.code !== 'ERR_REQUEST_CANCELED') onError(error);
    }
  }

  if (!isAvailable) return null;
  if (isBusy) return <Button title="Signing in…" variant="secondary" busy />;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={AppleAuthenticationButtonStyle[scheme === 'dark' ? 'WHITE' : 'BLACK']}
      cornerRadius={radius.button}
      onPress={handlePress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: '100%', height: sizes.button },
});

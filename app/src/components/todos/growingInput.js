import { Platform } from 'react-native';

/** A phone's multiline field grows with its text; this style makes a browser's do the same. */
export const GROWS = Platform.select({ web: { fieldSizing: 'content' } });

/** Props for a field that wraps and takes pasted lines, but whose return key sends. */
export function returnKeyProps(onReturn) {
  // react-native-web lacks `submitBehavior`. Return also ends a Korean syllable, which is no send.
  function handleKeyPress(event) {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === 229) return;
    event.preventDefault();
    onReturn();
  }
  return {
    multiline: true,
    enterKeyHint: 'done',
    ...Platform.select({
      web: { rows: 1, onKeyPress: handleKeyPress },
      default: { submitBehavior: 'submit', onSubmitEditing: onReturn },
    }),
  };
}

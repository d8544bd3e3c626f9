import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Only our own server's answers say whether we are online, so NetInfo's probe of Google stays off.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Returns a function that stops listening. */
export function listenToDevice({ onVisible, onNetworkChange }) {
  let network;
  const stopNetInfo = NetInfo.addEventListener(({ type, isConnected }) => {
    const previous = network;
    network = `${type}/${isConnected}`;
    if (previous && previous !== network) onNetworkChange();
  });
  const report = (status) => onVisible(status !== 'background');
  const appState = AppState.addEventListener('change', report);
  report(AppState.currentState);
  return () => {
    stopNetInfo();
    appState.remove();
  };
}

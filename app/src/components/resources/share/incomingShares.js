import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState, Linking } from 'react-native';

/**
 * Gives each text that another app shares to `onShare`, once. Returns the function that stops it.
 * expo-sharing's own hook is not used, because it fetches the shared address from the phone.
 */
export function listenForShares(onShare) {
  function takeShare() {
    const payloads = getSharedPayloads();
    if (payloads.length === 0) return;
    // iOS would otherwise offer them again at every start.
    clearSharedPayloads();
    // The page's own address comes before any link in the text selected on it.
    const pages = payloads.filter(({ shareType }) => shareType === 'url');
    onShare((pages.length > 0 ? pages : payloads).map(({ value }) => value).join('\n'));
  }

  takeShare();
  const subscriptions = [
    Linking.addEventListener('url', takeShare),
    AppState.addEventListener('change', (state) => state === 'active' && takeShare()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

import { isOnline, onNetworkChange } from '../../network.js';

const readState = () => ({
  type: isOnline() ? 'wifi' : 'none',
  isConnected: isOnline(),
  isInternetReachable: isOnline(),
});

export const configure = jest.fn();
export const fetch = async () => readState();
export const refresh = fetch;

export function addEventListener(listener) {
  listener(readState());
  return onNetworkChange(() => listener(readState()));
}

export default { configure, fetch, refresh, addEventListener };

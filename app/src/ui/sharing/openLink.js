import { Linking } from 'react-native';
import { showToast } from '../feedback/toast.js';

export const openLink = (url) =>
  Linking.openURL(url).catch(() =>
    showToast({ type: 'error', title: 'No app can open this link' }),
  );

import { Share } from 'react-native';
import { showToast } from '../feedback/toast.js';

/** Resolves to 'shared', 'dismissed' or 'failed'. Android reports every opening as 'shared'. */
export async function shareText(text) {
  try {
    const { action } = await Share.share({ message: text });
    return action === Share.dismissedAction ? 'dismissed' : 'shared';
  } catch {
    showToast({ type: 'error', title: 'Couldn’t open the share sheet' });
    return 'failed';
  }
}

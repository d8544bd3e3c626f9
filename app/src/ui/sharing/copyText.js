import { setStringAsync } from 'expo-clipboard';
import { showToast } from '../feedback/toast.js';

/** Copies, says whether that worked, and resolves to the same. */
export async function copyText(text, confirmation = 'Copied') {
  const copied = await setStringAsync(text).catch(() => false);
  showToast(copied ? { title: confirmation } : { type: 'error', title: 'Couldn’t copy' });
  return copied;
}

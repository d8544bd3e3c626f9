import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

// Browsers offer crypto.randomUUID only over HTTPS; a team may try the app on its own network.
export function newId() {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}

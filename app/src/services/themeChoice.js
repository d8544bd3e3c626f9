// 'light', 'dark' or 'system'. It belongs to the device, so it outlasts a sign-out.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { reportError } from './crashReports';

// public/index.html reads it too.
const KEY = 'goalrooms/v1/theme';

export async function loadThemeChoice() {
  return (await AsyncStorage.getItem(KEY).catch(reportError)) ?? 'system';
}

export function saveThemeChoice(choice) {
  const saving =
    choice === 'system' ? AsyncStorage.removeItem(KEY) : AsyncStorage.setItem(KEY, choice);
  return saving.catch(reportError);
}

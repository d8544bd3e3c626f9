// Times and switches belong to the device that reminds, so they outlast a sign-out.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DEFAULT_SETTINGS } from '../../../core/reminders/planReminders.js';

const KEY = 'goalrooms/v1/reminders';

export async function loadSettings() {
  return { ...DEFAULT_SETTINGS, ...JSON.parse(await AsyncStorage.getItem(KEY)) };
}

export const saveSettings = (settings) => AsyncStorage.setItem(KEY, JSON.stringify(settings));

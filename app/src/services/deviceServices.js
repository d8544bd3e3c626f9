import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetch } from 'expo/fetch';
import { API_URL } from '../config/environment';
import { createApiClient } from './apiClient.js';
import { reportError } from './crashReports';
import { listenToDevice } from './deviceEvents.js';
import { createDeviceStorage } from './deviceStorage.js';
import { newId } from './newId.js';
import { queuedFiles } from './queuedFiles';
import { savedSession } from './savedSession';

/** Everything outside the store that the store uses. */
export function createDeviceServices({ pushGateway, reminders }) {
  return {
    api: createApiClient({ baseUrl: API_URL, fetch, reportError }),
    storage: createDeviceStorage(AsyncStorage),
    savedSession,
    queuedFiles,
    pushGateway,
    reminders,
    listenToDevice,
    reportError,
    newId,
    now: () => Date.now(),
  };
}

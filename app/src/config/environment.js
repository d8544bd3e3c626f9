import Constants from 'expo-constants';

const { extra, version, hostUri = 'localhost' } = Constants.expoConfig;

// Only a development build may lack the setting. It then looks on the computer that runs Metro.
export const API_URL = extra.apiUrl ?? `http://${hostUri.replace(/:\d+$/, '')}:3000`;
export const APP_VERSION = version;
export const CRASH_REPORTS_ENABLED = extra.crashReports;

import Constants from 'expo-constants';

const { extra, version } = Constants.expoConfig;

export const API_URL = extra.apiUrl ?? window.location.origin;
export const APP_VERSION = version;

import { grantedPermission } from '../permissions.js';

const resolving = (value) => jest.fn(async () => value);
const subscribing = () => jest.fn(() => ({ remove: jest.fn() }));

export const AndroidImportance = { DEFAULT: 5, HIGH: 6, MAX: 7 };
export const SchedulableTriggerInputTypes = { DATE: 'date', TIME_INTERVAL: 'timeInterval' };
export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

export const getPermissionsAsync = grantedPermission();
export const requestPermissionsAsync = grantedPermission();
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = resolving(null);
export const setNotificationCategoryAsync = resolving(null);
export const scheduleNotificationAsync = jest.fn(async ({ identifier = 'local' }) => identifier);
export const getAllScheduledNotificationsAsync = resolving([]);
export const cancelScheduledNotificationAsync = resolving();
export const cancelAllScheduledNotificationsAsync = resolving();
export const getPresentedNotificationsAsync = resolving([]);
export const dismissNotificationAsync = resolving();
export const dismissAllNotificationsAsync = resolving();
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const addNotificationReceivedListener = subscribing();
export const addNotificationResponseReceivedListener = subscribing();

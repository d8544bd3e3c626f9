import { grantedPermission } from '../permissions.js';

const resolving = (value) => jest.fn(async () => value);

const SYSTEM_LIMIT = 64;

/** Requests by identifier. As on iOS, one past the limit is dropped and one in the past throws. */
export const scheduled = new Map();
beforeEach(() => scheduled.clear());

export const AndroidImportance = { DEFAULT: 5, HIGH: 6, MAX: 7 };
export const SchedulableTriggerInputTypes = { DATE: 'date', TIME_INTERVAL: 'timeInterval' };

export const getPermissionsAsync = grantedPermission();
export const requestPermissionsAsync = grantedPermission();
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = resolving(null);
export const scheduleNotificationAsync = jest.fn(async (request) => {
  const { identifier, trigger } = request;
  if (trigger?.type !== SchedulableTriggerInputTypes.DATE) return identifier;
  if (trigger.date <= Date.now()) throw new Error('The time interval must be greater than 0.');
  if (scheduled.size < SYSTEM_LIMIT || scheduled.has(identifier)) {
    scheduled.set(identifier, JSON.parse(JSON.stringify(request)));
  }
  return identifier;
});
export const getAllScheduledNotificationsAsync = jest.fn(async () =>
  [...scheduled.values()].map(({ identifier, content }) => ({ identifier, content, trigger: {} })),
);
export const cancelScheduledNotificationAsync = jest.fn(async (id) => void scheduled.delete(id));
export const getPresentedNotificationsAsync = resolving([]);
export const dismissNotificationAsync = resolving();
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: jest.fn() }));

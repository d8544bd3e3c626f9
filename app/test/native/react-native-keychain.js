export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK: 'AccessibleAfterFirstUnlock',
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
};

export const items = new Map();

export const setGenericPassword = jest.fn(async (username, password, { service = '' } = {}) => {
  if (!username || !password) throw new Error('you passed empty or null username/password');
  items.set(service, { service, username, password });
  return { service };
});

export const getGenericPassword = jest.fn(async ({ service = '' } = {}) => {
  return items.get(service) ?? false;
});

export const resetGenericPassword = jest.fn(async ({ service = '' } = {}) => {
  items.delete(service);
  return true;
});

import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'goalrooms.session';
// The background task runs while the phone is locked.
const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;

/** Keeps { token, user } in the keychain. */
export const savedSession = {
  async load() {
    const item = await getGenericPassword({ service });
    return item ? JSON.parse(item.password) : null;
  },
  save: (session) =>
    setGenericPassword('session', JSON.stringify(session), { service, accessible }),
  clear: () => resetGenericPassword({ service }),
};

import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SESSION = 'goalrooms.session';
const UNENDED = 'goalrooms.unended';
// The background task runs while the phone is locked.
const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;

async function load(service) {
  const item = await getGenericPassword({ service });
  return item ? JSON.parse(item.password) : null;
}
const save = (service, value) =>
  setGenericPassword('session', JSON.stringify(value), { service, accessible });

/** Keeps { token, user } in the keychain, and the tokens of sessions that were left offline. */
export const savedSession = {
  load: () => load(SESSION),
  save: (session) => save(SESSION, session),
  clear: () => resetGenericPassword({ service: SESSION }),
  loadUnended: async () => (await load(UNENDED)) ?? [],
  saveUnended: (tokens) => save(UNENDED, tokens),
};

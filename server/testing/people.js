import { randomUUID } from 'node:crypto';
import { addDays, dateOf } from '../../core/dates.js';
import { apiClient } from './apiClient.js';

export const PASSWORD = 'correct horse battery';

/** A new account: { token, user, id, email } and an API client signed in as it. */
export async function signUp(url, displayName) {
  const email = `${randomUUID()}@example.com`;
  const account = { email, password: PASSWORD, create: true, displayName };
  const { token, user } = await apiClient(url).post('/auth/email', account);
  return { ...apiClient(url, token), token, user, id: user.id, email };
}

/** A room made by the first person and joined by the rest. */
export async function createRoom([founder, ...others], fields) {
  const today = dateOf(Date.now());
  const room = await founder.post('/rooms', {
    name: 'Biology project',
    goal: 'Present our study of the river',
    startDate: today,
    endDate: addDays(today, 41),
    ...fields,
  });
  for (const person of others) await person.post('/rooms/join', { code: room.inviteCode });
  return room;
}

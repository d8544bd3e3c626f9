import { DAY_MS } from '../../../../core/dates.js';
import { IDEMPOTENCY_KEY_DAYS } from '../../../../core/limits.js';
import { conflict, Refusal } from '../../../../core/refusal.js';
import { until } from '../sync/watch.js';
import { storeWrite } from './outboxActions.js';
import { selectPendingWrites, writeConfirmed, writeRefused } from './outboxSlice.js';
import { selectRefusedUploadsOf } from './photoLinks.js';
import { WRITE_TYPES } from './writeTypes.js';

const MAX_SERVER_FAULTS = 5;

function isPassing({ status }, { needsSpace }) {
  if (status === 507) return !needsSpace;
  return [0, 401, 408, 429].includes(status) || status >= 500;
}

async function send(write, { store, services, signal }) {
  const { method, path, headers, prepare, settle } = WRITE_TYPES[write.type];
  const answer = await services.api.request(
    method,
    path.replace(/:(\w+)/g, (_, name) => write[name]),
    {
      body: write.body ?? (method === 'POST' ? {} : undefined),
      headers: { 'Idempotency-Key': write.key, ...headers },
      signal,
      ...(await prepare?.(write, services)),
    },
  );
  return { write, answer, ...(await settle?.(answer, store.dispatch)) };
}

/** Tries until the write is confirmed or the session ends; throws when it will never go through. */
async function deliver(write, session) {
  const { store, services, pacer, signal } = session;
  const [upload] = selectRefusedUploadsOf(store.getState(), write);
  if (upload) throw conflict(upload.refusal.code, upload.refusal.message);
  const isServerUp = () => services.api.get('/health').then(Boolean, () => false);
  let faults = 0;

  for (let attempt = 0; !signal.aborted; attempt += 1) {
    if (services.now() - write.firstSentAt > IDEMPOTENCY_KEY_DAYS * DAY_MS) {
      throw conflict('too_old', 'This waited so long that it may have been saved already.');
    }
    try {
      return await send(write, session);
    } catch (error) {
      if (error.status === 404 && WRITE_TYPES[write.type].wantsItGone) return { write };
      if (!isPassing(error, WRITE_TYPES[write.type])) throw error;
      if (error.status === 500 && (await isServerUp())) faults += 1;
      if (faults === MAX_SERVER_FAULTS) throw error;
    }
    await pacer.pause(attempt, signal);
  }
}

function describe(error, { reportError }) {
  if (error instanceof Refusal) return { code: error.code, message: error.message };
  reportError(error);
  return { code: 'unsendable', message: 'This could not be sent.' };
}

/** Sends waiting writes one at a time, in order, for as long as the session lasts. */
export async function sendOutbox(session) {
  const { store, services, signal, onConfirmed } = session;
  while (!signal.aborted) {
    const next = await until(store, (state) => selectPendingWrites(state)[0], signal);
    if (signal.aborted) return;
    const write = { firstSentAt: services.now(), ...next };
    await store.dispatch(storeWrite(write));
    try {
      const result = await deliver(write, session);
      if (signal.aborted) return;
      store.dispatch(writeConfirmed(result));
      onConfirmed(write);
    } catch (error) {
      if (signal.aborted) return;
      const refused = { ...write, refusal: describe(error, services) };
      store.dispatch(storeWrite(refused));
      store.dispatch(writeRefused(refused));
    }
  }
}

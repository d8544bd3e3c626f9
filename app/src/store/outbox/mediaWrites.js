import { conflict } from '../../../../core/refusal.js';

const UPLOAD_TIMEOUT_MS = 120_000;

async function prepare({ key, id, actor }, { queuedFiles }) {
  const file = await queuedFiles.read(actor.id, id);
  if (!file) throw conflict('file_gone', 'This photo is no longer on this device.');
  const body = new FormData();
  body.append('id', id);
  body.append('file', file);
  // On a phone axios would label the body as URL-encoded, which Android refuses to send.
  const headers = { 'Idempotency-Key': key, 'Content-Type': 'multipart/form-data' };
  return { body, headers, timeout: UPLOAD_TIMEOUT_MS };
}

export const mediaWrites = {
  'media.upload': {
    method: 'POST',
    path: '/media',
    prepare,
    release: ({ id, actor }, { queuedFiles }) => queuedFiles.remove(actor.id, id),
  },
};

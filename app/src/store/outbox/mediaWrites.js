import { conflict } from '../../../../core/refusal.js';

const UPLOAD_TIMEOUT_MS = 120_000;

async function prepare({ id, actor }, { queuedFiles }) {
  const file = await queuedFiles.read(actor.id, id);
  if (!file) throw conflict('file_gone', 'This photo is no longer on this device.');
  const body = new FormData();
  body.append('id', id);
  body.append('file', file);
  return { body, timeout: UPLOAD_TIMEOUT_MS };
}

export const mediaWrites = {
  'media.upload': {
    method: 'POST',
    path: '/media',
    // On a phone axios would label the body as URL-encoded, which Android refuses to send.
    headers: { 'Content-Type': 'multipart/form-data' },
    needsSpace: true,
    prepare,
    release: ({ id, actor }, { queuedFiles }) => queuedFiles.remove(actor.id, id),
  },
};

// An <img> cannot send the session's token, so a browser fetches each image and shows that copy.
import { queuedFiles } from './queuedFiles';

const MAX_COPIES = 500;

const copies = new Map();

async function download({ uri, headers }) {
  // The browser's own cache would outlive the session, and a page cannot empty it.
  const response = await fetch(uri, { headers, cache: 'no-store' });
  if (!response.ok) throw new Error(`The image was answered with ${response.status}.`);
  return response.blob();
}

async function makeCopy({ key, userId, isQueued, ...remote }) {
  const local = isQueued && (await queuedFiles.read(userId, key));
  return { uri: URL.createObjectURL(local || (await download(remote))) };
}

const nameOf = ({ userId, uri }) => `${userId} ${uri}`;

function dropOldest() {
  const [[name, { source }]] = copies;
  copies.delete(name);
  if (source) URL.revokeObjectURL(source.uri);
}

export const loadedImage = (request) => copies.get(nameOf(request))?.source ?? null;

/** Resolves once `loadedImage` has the image, or once that has failed and may be tried again. */
export function loadImage(request) {
  const name = nameOf(request);
  if (!copies.has(name)) {
    const copy = {};
    copy.loading = makeCopy(request).then(
      (source) => (copy.source = source),
      () => copies.delete(name),
    );
    copies.set(name, copy);
    if (copies.size > MAX_COPIES) dropOldest();
  }
  return copies.get(name).loading;
}

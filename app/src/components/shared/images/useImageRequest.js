import { queuedFiles } from '../../../services/queuedFiles';

/** A phone's Image fetches and caches by itself. */
export function useImageRequest(request) {
  if (!request) return null;
  const { key, userId, isQueued, uri, headers } = request;
  // Android sends the headers only of a source that is given in a list.
  return [isQueued ? { uri: queuedFiles.uriOf(userId, key) } : { uri, headers }];
}

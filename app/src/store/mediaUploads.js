import { createSelector } from '@reduxjs/toolkit';
import { mediaUrl } from '../../../core/media.js';
import { Refusal } from '../../../core/refusal.js';
import { queueWrite } from './outbox/outboxActions.js';
import { selectPendingWrites, selectRefusedWrites } from './outbox/outboxSlice.js';
import { selectUserId } from './sessionSlice.js';

/** Queues an image. The write's `id` is its key, which later writes may name at once. */
export const queueImage =
  (uri) =>
  async (dispatch, getState, { queuedFiles, newId }) => {
    const id = newId();
    await queuedFiles.keep(selectUserId(getState()), id, uri).catch(() => {
      throw new Refusal(507, 'device_full', 'The photo could not be kept. Free some space first.');
    });
    return dispatch(queueWrite('media.upload', { id }));
  };

const selectQueuedUrls = createSelector([selectPendingWrites, selectRefusedWrites], (...lists) => {
  const uploads = lists.flat().filter(({ type }) => type === 'media.upload');
  return new Set(uploads.map(({ id }) => mediaUrl(id)));
});

/** True while the image is on this device only. */
export const selectIsImageQueued = (state, url) => selectQueuedUrls(state).has(url);

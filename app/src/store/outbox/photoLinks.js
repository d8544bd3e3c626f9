// A photo and the write that names it are one change to the user: refused, retried and discarded
// together.
import { createSelector } from '@reduxjs/toolkit';
import { selectRefusedWrites } from './outboxSlice.js';

/** The images that a write would attach. */
export const photoKeysOf = ({ body = {} }) =>
  [body.photoKeys, body.addPhotoKeys, body.photoKey, body.avatarKey, body.screenshotKey]
    .flat()
    .filter(Boolean);

const isUploadOf = (write, keys) => write.type === 'media.upload' && keys.includes(write.id);

export const selectRefusedUploadsOf = (state, write) =>
  selectRefusedWrites(state).filter((other) => isUploadOf(other, photoKeysOf(write)));

/** The refused writes, less the uploads that another of them stands for. */
export const selectRefusedChanges = createSelector(selectRefusedWrites, (refused) => {
  const named = refused.flatMap(photoKeysOf);
  return refused.filter((write) => !isUploadOf(write, named));
});

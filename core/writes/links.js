import { domainOf, pageKey } from '../links/address.js';
import { memoizeByObject } from '../memoize.js';
import { conflict, invalid } from '../refusal.js';
import { id } from '../schemas/fields.js';
import { folderSchema, linkEditSchema, linkSchema } from '../schemas/link.js';
import { collectionWrites } from './records.js';

const DUPLICATE = 'This link is already in that folder.';

const keyOf = memoizeByObject((link) => pageKey(link.url));

/** A link before the server has read its page. */
function unread(url) {
  const domain = domainOf(url);
  return {
    url,
    domain,
    title: domain,
    imageUrl: null,
    summary: null,
    tags: [],
    aiState: 'pending',
  };
}

function putLink(link, { folders, resources }) {
  if (!folders.some((folder) => folder.id === link.folderId)) {
    throw invalid({ folderId: 'That folder is no longer in this room.' });
  }
  const isDuplicate = (other) =>
    other.folderId === link.folderId && other.id !== link.id && keyOf(other) === keyOf(link);
  if (resources.some(isDuplicate)) {
    throw conflict('duplicate_link', DUPLICATE, { fields: { url: DUPLICATE } });
  }
  return { put: { resources: [link] } };
}

function editLink(stored, { state, body: { url = stored.url, aiState, title, ...edits } }) {
  const link = { ...stored, ...(pageKey(url) !== keyOf(stored) && unread(url)), url, ...edits };
  // A queued Retry can arrive after a teammate's has worked.
  if (aiState && link.aiState === 'failed') link.aiState = aiState;
  // A title that a member wrote outlives a change of address. An empty one goes back to the domain.
  const ownTitle = title ?? (stored.keepsTitle ? stored.title : undefined);
  if (ownTitle !== undefined) link.title = ownTitle || link.domain;
  return putLink({ ...link, keepsTitle: Boolean(ownTitle) }, state);
}

export const linkWrites = {
  ...collectionWrites({
    type: 'folder',
    collection: 'folders',
    createSchema: folderSchema.shape({ id: id() }),
    updateSchema: folderSchema.partial(),
    create: ({ id, roomId, body }) => ({ put: { folders: [{ id, roomId, name: body.name }] } }),
    remove(folder, { state }) {
      const links = state.resources.filter((link) => link.folderId === folder.id);
      return { remove: { folders: [folder.id], resources: links.map((link) => link.id) } };
    },
  }),
  ...collectionWrites({
    type: 'resource',
    noun: 'link',
    collection: 'resources',
    createSchema: linkSchema.shape({ id: id() }),
    updateSchema: linkEditSchema,
    create({ state, id, roomId, body: { folderId, url }, actor, now }) {
      const link = { id, roomId, folderId, ...unread(url), addedBy: actor.id, createdAt: now };
      return putLink({ ...link, keepsTitle: false }, state);
    },
    update: editLink,
  }),
};

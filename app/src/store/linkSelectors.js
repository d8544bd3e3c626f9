import { gather } from '../../../core/lists.js';
import { memoizeByObject } from '../../../core/memoize.js';
import { comparable } from '../../../core/text.js';
import { selectRoomState } from './roomSelectors.js';

const NO_LINKS = [];

const groupByFolder = memoizeByObject((links) =>
  gather([...links].reverse(), ({ folderId }) => folderId),
);

export const selectFolders = (state, roomId) => selectRoomState(state, roomId).folders;

/** Newest first. */
export function selectLinksIn(state, folderId) {
  return groupByFolder(selectRoomState(state).resources).get(folderId) ?? NO_LINKS;
}

/** [{ key, title, links }], the most used first. Tags that differ only in case are one. */
export const tagsOf = memoizeByObject((links) => {
  const tags = new Map();
  for (const link of links) {
    for (const title of link.tags) {
      const key = comparable(title);
      if (!tags.has(key)) tags.set(key, { key, title, links: [] });
      tags.get(key).links.push(link);
    }
  }
  return [...tags.values()].sort((a, b) => b.links.length - a.links.length);
});

// For each room, an unbroken run of its newest activity: { items (newest first), hasOlder }.
import { createAction } from '@reduxjs/toolkit';
import { FEED_PAGE_SIZE } from '../../../core/limits.js';
import { roomGone } from './roomsSlice.js';
import { cachedUnder, signedIn } from './sessionEvents.js';
import { reloadRoom } from './sync/catchUp.js';

// Further behind than this, starting again from the newest page is quicker and loses nothing.
const MAX_CATCH_UP_PAGES = 5;

const feedSet = createAction('feed/feedSet');

export function feedReducer(feeds = {}, { type, payload }) {
  if (type === signedIn.type) {
    // The first release kept all feeds in one entry.
    return { ...payload.cache.feeds, ...cachedUnder(payload.cache, 'feed/') };
  }
  if (type === feedSet.type) return { ...feeds, [payload.roomId]: payload.feed };
  if (type !== roomGone.type) return feeds;
  const { [payload]: _gone, ...others } = feeds;
  return others;
}

/** Undefined until the first page has come. */
export const selectFeed = (state, roomId = state.rooms.currentId) => state.feeds[roomId];

const isFull = (page) => page.length === FEED_PAGE_SIZE;

/** Takes entries oldest first, and drops those that it has. */
export const addNewActivity = (roomId, entries) => (dispatch, getState) => {
  const feed = selectFeed(getState(), roomId);
  const newest = feed?.items[0]?.createdAt ?? '';
  const unseen = entries.filter((entry) => entry.createdAt > newest).reverse();
  if (!feed || unseen.length === 0) return;
  dispatch(feedSet({ roomId, feed: { ...feed, items: [...unseen, ...feed.items] } }));
};

export const catchUpFeed =
  (roomId, signal) =>
  async (dispatch, getState, { api }) => {
    const path = `/rooms/${roomId}/activity`;
    for (let pages = 0; pages < MAX_CATCH_UP_PAGES; pages += 1) {
      const newest = selectFeed(getState(), roomId)?.items[0];
      if (!newest) break;
      // The newest known entry is asked for too. A server without it has restored a backup.
      const since = new Date(Date.parse(newest.createdAt) - 1).toISOString();
      const page = await api.get(path, { params: { since }, signal });
      if (page[0]?.id !== newest.id) {
        await dispatch(reloadRoom(roomId, signal));
        break;
      }
      dispatch(addNewActivity(roomId, page));
      if (!isFull(page)) return;
    }
    const items = await api.get(path, { signal });
    dispatch(feedSet({ roomId, feed: { items, hasOlder: isFull(items) } }));
  };

/** Rejects with a Refusal. */
export const loadOlderActivity =
  (roomId) =>
  async (dispatch, getState, { api }) => {
    const oldest = () => selectFeed(getState(), roomId)?.items.at(-1)?.createdAt;
    const before = oldest();
    if (!selectFeed(getState(), roomId)?.hasOlder) return;
    const page = await api.get(`/rooms/${roomId}/activity`, { params: { before } });
    if (oldest() !== before) return;
    const items = [...selectFeed(getState(), roomId).items, ...page];
    dispatch(feedSet({ roomId, feed: { items, hasOlder: isFull(page) } }));
  };

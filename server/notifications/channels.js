import { userChannel } from '../feed/streams.js';

/** A user's pushes, and also a `refresh` whenever their nudge cards may have changed. */
export const cardsChannel = (userId) => `${userChannel(userId)}/cards`;

export function publishPush(tx, userId, push) {
  for (const channel of [userChannel(userId), cardsChannel(userId)]) {
    tx.publish({ channel, events: [['notification', push]] });
  }
}

export function refreshCards(tx, userIds) {
  for (const id of userIds) tx.publish({ channel: cardsChannel(id), events: [['refresh', {}]] });
}

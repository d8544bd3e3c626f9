import { userChannel } from '../../platform/streams/channels.js';

/** A user's pushes, and also a `card` for each nudge that is new or changed, toggles or not. */
export const cardsChannel = (userId) => `${userChannel(userId)}/cards`;

export function publishPush(tx, userId, push) {
  for (const channel of [userChannel(userId), cardsChannel(userId)]) {
    tx.publish({ channel, events: [['notification', push]] });
  }
}

export function publishCard(tx, userId, nudge) {
  tx.publish({ channel: cardsChannel(userId), events: [['card', nudge]] });
}

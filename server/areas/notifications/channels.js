export const userChannel = (userId) => `user/${userId}`;

/** A user's pushes, a `card` for each new or changed nudge, and a `room` for each changed room. */
export const cardsChannel = (userId) => `${userChannel(userId)}/cards`;

export function publishPush(tx, userId, push) {
  for (const channel of [userChannel(userId), cardsChannel(userId)]) {
    tx.publish({ channel, events: [['notification', push]] });
  }
}

export function publishCard(tx, userId, nudge) {
  tx.publish({ channel: cardsChannel(userId), events: [['card', nudge]] });
}

export function publishRevision(tx, userId, signal) {
  tx.publish({ channel: cardsChannel(userId), events: [['room', signal]] });
}

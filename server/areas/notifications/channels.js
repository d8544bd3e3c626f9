export const userChannel = (userId) => `user/${userId}`;

/** A user's pushes, with each new or changed nudge (`card`), `cheer`, `mutes` and `room`. */
export const cardsChannel = (userId) => `${userChannel(userId)}/cards`;

export function publishPush(tx, userId, push) {
  for (const channel of [userChannel(userId), cardsChannel(userId)]) {
    tx.publish({ channel, events: [['notification', push]] });
  }
}

export function publishToApp(tx, userId, name, data) {
  tx.publish({ channel: cardsChannel(userId), events: [[name, data]] });
}

export const publishRevision = (tx, userId, signal) => publishToApp(tx, userId, 'room', signal);

// My calendar's address. Each needs a connection, and rejects with a Refusal.
const PATH = '/me/calendar';

/** { createdAt }, which is null while it is off. */
export const readCalendarAddress =
  () =>
  (_, __, { api }) =>
    api.get(PATH);

/** { url }. The server keeps only a hash of it, so it cannot be asked for again. */
export const renewCalendarAddress =
  () =>
  (_, __, { api }) =>
    api.post(PATH, {});

export const endCalendarAddress =
  () =>
  (_, __, { api }) =>
    api.request('DELETE', PATH);

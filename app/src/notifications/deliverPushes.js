import { ACKS_PER_REQUEST } from '../../../core/nudges/schemas.js';

/** Shows, then acknowledges: what could not be shown stays in the server's inbox for next time. */
export async function deliverPushes({ api, pushGateway }, pushes, options) {
  for (let start = 0; start < pushes.length; start += ACKS_PER_REQUEST) {
    const ids = [];
    for (const push of pushes.slice(start, start + ACKS_PER_REQUEST)) {
      if (await pushGateway.emit(push, options)) ids.push(push.id);
    }
    if (ids.length > 0) await api.post('/me/notifications/ack', { ids });
  }
}

export async function deliverInbox(services, options) {
  await deliverPushes(services, await services.api.get('/me/notifications'), options);
}

import { randomUUID } from 'node:crypto';
import { uploadPicture } from '../areas/media/testImages.js';

/** A room holding one of everything, with a second member who sent and received a nudge. */
export async function furnishedRoom(server, title) {
  const { room, path, people } = await server.team('Owner', 'Mate');
  const [owner, mate] = people;
  const add = async (collection, body) => (await owner.post(`${path}/${collection}`, body)).id;
  const media = await uploadPicture(owner);
  const categories = await add('categories', { name: title });
  const todos = await add('todos', { title, assigneeId: 'everyone', photoKeys: [media] });
  const events = await add('events', { title, date: room.startDate, allDay: true });
  const folders = await add('folders', { name: title });
  const resources = await add('resources', { folderId: folders, url: unusedLink(server) });
  const routine = await owner.post(`${path}/routines`, { title, timesPerWeek: 3 });
  const day = { date: routine.startDate, state: 'done', note: title, photoKey: media };
  await owner.post(`/routines/${routine.id}/days`, day);
  await mate.post(`${path}/nudges`, { toId: owner.id, message: title });
  const nudges = await add('nudges', { toId: mate.id, message: title });
  const ids = { rooms: room.id, media, categories, todos, events, folders, resources, nudges };
  return { room, path, owner, mate, routine, ids: { ...ids, routines: routine.id } };
}

/** Points at the test's own server, so that saving it fetches nothing from outside. */
export function unusedLink(server) {
  return `${server.url}/health?${randomUUID()}`;
}

import { uploadPicture } from '../../../areas/media/testImages.js';
import { createRoom } from '../../../testing/people.js';

/** Gives a server a room with something of each kind, and more to-dos than one batch of a copy. */
export async function fill(server) {
  const [ana, ben] = await Promise.all(['Ana', '민준 🌱'].map(server.signUp));
  const path = `/rooms/${(await createRoom([ana, ben])).id}`;
  const key = await uploadPicture(ana);
  const todo = { title: "Ben's photo", memo: '첫 줄\n"two" \\ 👨‍👩‍👧‍👦', assigneeId: ben.id };
  await ana.post(`${path}/todos`, { ...todo, photoKeys: [key] });
  for (const part of [1, 2, 3]) {
    const todos = Array.from({ length: 200 }, (_, index) => ({ title: `Read ${part}.${index}` }));
    await ana.post(`${path}/todos/batch`, { todos });
  }
  await ana.post(`${path}/events`, { title: 'Meet', date: '2027-04-09', allDay: true });
  const { id, startDate: date } = await ana.post(`${path}/routines`, {
    title: '단어',
    weekdays: [1, 3],
  });
  await ben.post(`/routines/${id}/days`, { date, state: 'done', note: 'Unit 1', photoKey: key });
  await ana.post(`${path}/nudges`, { toId: ben.id, message: 'How is it going?' });
  const { id: todoId } = await ben.post(`${path}/todos`, { title: 'Cheered', assigneeId: ben.id });
  await ben.patch(`/todos/${todoId}`, { status: 'done' });
  await ana.post(`${path}/cheers`, { todoId });
  const promised = await ana.post(`${path}/todos`, { title: 'Promised', assigneeId: ana.id });
  const nudge = await ben.post(`${path}/nudges`, { toId: ana.id, todoId: promised.id });
  await ana.post(`/nudges/${nudge.id}/reply`, { reply: 'on_it', by: '2099-01-01' });
  await ana.post('/me/mutes', { userId: ben.id, muted: true });
  await ben.post('/me/push-tokens', { token: 'device-1' });

  const paths = [
    ...[
      '/me',
      '/me/nudges',
      '/me/cheers',
      '/me/notifications',
      `${path}/snapshot`,
      `${path}/activity`,
    ],
    `${path}/history`,
    `/routines/${id}/days?from=${date}&to=${date}`,
    ...[`/media/${key}`, `/media/${key}?size=thumbnail`],
  ];
  /** All that Ben's session reads from a server, and whom Ana has muted. */
  const readFrom = (other) =>
    Promise.all([...paths.map((each) => other.as(ben).get(each)), other.as(ana).get('/me/mutes')]);
  return { ana, ben, path, readFrom };
}

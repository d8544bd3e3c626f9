// The days of a routine. Its other routes come from core's catalog.
import { addDays, daysBetween } from '../../../core/dates.js';
import { ROUTINE_DAYS_PER_REQUEST } from '../../../core/limits.js';
import { byId } from '../../../core/roomState.js';
import { entryOn, keeperIds, NO_ENTRY } from '../../../core/routines/log.js';
import { date, record, rule } from '../../../core/schemas/fields.js';
import { decideWrite, ROOM_WRITES } from '../../../core/writes/catalog.js';
import { listOf, ref } from '../../platform/http/jsonTypes.js';
import { sendJson } from '../../platform/http/sendJson.js';
import { roomIdOfRecord } from '../rooms/queries.js';
import { writeHandler } from '../rooms/writes/writeHandler.js';
import { entriesForTick } from './feedEntry.js';
import { findNote, listNotes, storeNotes } from './storedNotes.js';

const TYPE = 'routine.setDay';
const { path, summary, schema } = ROOM_WRITES[TYPE];

const DAYS = {
  summary: 'The days that people have marked, with their notes and photos, oldest first',
  querystring: record({
    from: date().required('Send the first date as from.'),
    to: rule(
      date().required('Send the last date as to.'),
      `Ask for 1 to ${ROUTINE_DAYS_PER_REQUEST} days.`,
      (to, { parent: { from } }) =>
        !(to < from || daysBetween(from, to) >= ROUTINE_DAYS_PER_REQUEST),
    ),
  }),
  answer: listOf(ref('RoutineDay')),
};

function dayView(state, { note = '', photoKey = null, ...day }) {
  const { mark, isDone } = entryOn(state, day);
  return { ...day, state: isDone ? 'done' : mark, filledIn: mark === 'filledIn', note, photoKey };
}

function markedDays(state, routineId, { from, to }, notes) {
  const noted = new Map(notes.map((each) => [each.date + each.userId, each]));
  const userIds = keeperIds(state, routineId);
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index))
    .flatMap((day) => userIds.map((userId) => ({ routineId, userId, date: day })))
    .filter((day) => entryOn(state, day) !== NO_ENTRY)
    .map((day) => dayView(state, noted.get(day.date + day.userId) ?? day));
}

const ownDay = ({ params, user, body }) => ({
  routineId: params.id,
  userId: user.id,
  date: body.date,
});

export default async function routineRoutes(app) {
  const { database, rooms } = app;
  const roomIdOf = (db, { params }) => roomIdOfRecord(db, 'routines', params.id, 'routine');

  rooms.onChange(storeNotes(app.settings));

  app.get(path, { schema: DAYS }, async (request, reply) => {
    const { params, query, user } = request;
    const state = await rooms.read(await roomIdOf(database.db, request), user.id, 'routine');
    const notes = await listNotes(database.db, params.id, query);
    return sendJson(reply, markedDays(state, params.id, query, notes));
  });

  async function setDay(tx, request) {
    const { params, body, user } = request;
    const roomId = await roomIdOf(tx.db, request);
    const before = await rooms.enter(tx, roomId, user.id, 'routine');
    const storedNote = await findNote(tx.db, ownDay(request));
    const write = { type: TYPE, roomId, id: params.id, body };
    const decided = decideWrite(before, write, { actor: user, now: tx.now, storedNote });
    const routine = byId(before.routines).get(params.id);
    const entries =
      body.state === 'done' ? await entriesForTick(tx.db, before, routine, body.date) : [];
    const { state, change } = await rooms.commit(tx, before, decided, {
      actorId: user.id,
      entries,
    });
    const { note, photoKey } = change.put.routineNotes?.[0] ?? storedNote;
    return { body: dayView(state, { ...storedNote, note, photoKey }), ids: [], roomId, change };
  }

  const recall = async ({ state, request }) =>
    dayView(state, await findNote(database.db, ownDay(request)));
  app.post(
    path,
    { schema: { summary, body: schema, answer: ref('RoutineDay') } },
    writeHandler(app, setDay, { recall, inOneRoom: true }),
  );
}

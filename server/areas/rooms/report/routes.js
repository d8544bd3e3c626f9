import { setImmediate as nextTurn } from 'node:timers/promises';
import { stringify } from 'csv-stringify/sync';
import { LRUCache } from 'lru-cache';
import { pick } from '../../../../core/lists.js';
import { reportOf } from '../../../../core/report/report.js';
import { reportPage } from '../../../../core/report/reportPage.js';
import { reportTable } from '../../../../core/report/reportTable.js';
import { flag, id, integer, listOf, object } from '../../../platform/http/jsonTypes.js';
import { whenCallerLeaves } from '../../../platform/http/whenCallerLeaves.js';
import { createFairQueue } from '../../../platform/work/fairQueue.js';
import { calendarOf, calendarQuery } from '../progress/calendarQuery.js';
import { readHistory } from './readHistory.js';

const COUNTS = ['done', 'hoursDone', 'onTime', 'putOff', 'tookOver', 'handedOn', 'open', 'overdue'];
const PERSON = { id, left: flag, ...Object.fromEntries(COUNTS.map((name) => [name, integer])) };

const schemaOf = (summary, answer) => ({
  schema: { summary, querystring: calendarQuery, ...answer },
});
const PAGE = schemaOf('Who did what, as a page to print', { produces: ['text/html'] });
const TABLE = schemaOf('The report’s to-dos, one a row', { produces: ['text/csv'] });
const FIGURES = schemaOf('The report’s figures for each person', {
  answer: object({ people: listOf(object(PERSON)) }),
});

// Excel needs the byte order mark to read UTF-8, and would run a title that starts as a formula does.
const CSV = { bom: true, escape_formulas: true, record_delimiter: 'windows', quoted_string: true };

// The app asks for the figures first, and then for the page or the table of the same room.
const RECENT_HISTORIES = {
  maxSize: 100_000,
  sizeCalculation: ({ lines }) => lines.length + 1,
  ttl: 120_000,
  ttlAutopurge: true,
};

const figuresOf = (person) => pick(person, Object.keys(PERSON));

export default async function reportRoutes(app) {
  const turns = createFairQueue({
    running: { most: 2, mostEach: 1 },
    waiting: { most: 200, mostEach: 4 },
  });
  app.addHook('preClose', async () => turns.close());

  const histories = new LRUCache(RECENT_HISTORIES);

  async function historyOf(state, signal) {
    const { stamp } = app.rooms.versionOf(state);
    const history =
      histories.get(stamp) ?? (await readHistory(app.database.db, state.room, signal));
    histories.set(stamp, history);
    return history;
  }

  async function report({ params, user, query }, reply, present) {
    await app.rooms.read(params.roomId, user.id);
    async function work(signal) {
      const state = await app.rooms.read(params.roomId, user.id);
      const made = reportOf(state, await historyOf(state, signal), app.now(), calendarOf(query));
      await nextTurn();
      return present(made);
    }
    return turns.run(user.id, work, { signal: whenCallerLeaves(reply) });
  }

  const asFile = (type, disposition, present) => async (request, reply) => {
    const text = await report(request, reply, present);
    return reply
      .type(`${type}; charset=utf-8`)
      .header('content-disposition', disposition)
      .send(text);
  };
  const asCsv = (made) => stringify(reportTable(made), CSV);

  app.get('/rooms/:roomId/report', PAGE, asFile('text/html', 'inline', reportPage));
  app.get(
    '/rooms/:roomId/report.csv',
    TABLE,
    asFile('text/csv', 'attachment; filename="report.csv"', asCsv),
  );
  app.get('/rooms/:roomId/report.json', FIGURES, (request, reply) =>
    report(request, reply, ({ people }) => ({ people: people.map(figuresOf) })),
  );
}

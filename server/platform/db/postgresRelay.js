// Carries stream messages between the servers of one database, by LISTEN and NOTIFY.
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import pg from 'pg';

const CHANNEL = 'goalrooms';
// A payload must stay under 8,000 bytes.
const PART_LENGTH = 7900;
const RECONNECT_MS = 500;
const PROBE_MS = 10_000;

/** PostgreSQL delivers a transaction's notifications at its commit, together and in order. */
export async function sendMessages(db, messages) {
  const text = Buffer.from(JSON.stringify(messages)).toString('base64');
  const count = Math.ceil(text.length / PART_LENGTH);
  // The countdown marks the last part, and keeps equal parts from being folded into one.
  const parts = Array.from({ length: count }, (_, index) => {
    const start = index * PART_LENGTH;
    return `${count - 1 - index} ${text.slice(start, start + PART_LENGTH)}`;
  });
  await sql`select pg_notify(${CHANNEL}, part) from unnest(${parts}::text[]) as part`.execute(db);
}

function assembleMessages(deliver) {
  let text = '';
  return ({ payload }) => {
    const [remaining, part] = payload.split(' ');
    text += part;
    if (remaining !== '0') return;
    const messages = JSON.parse(Buffer.from(text, 'base64'));
    text = '';
    messages.forEach(deliver);
  };
}

/** Each call waits for a run that begins after it. Calls during one run share the next. */
function sharingRuns(run) {
  let running = Promise.resolve();
  let waiting;
  function begin() {
    waiting = undefined;
    running = run();
    return running;
  }
  return () => (waiting ??= running.then(begin));
}

/** Resolves once listening. `hearPending` waits until all that is committed has been delivered. */
export async function receiveMessages(connection, deliver, { streams, log }) {
  let client;
  let roundTrip;
  let isStopped = false;

  async function listen() {
    const next = new pg.Client({ ...connection, query_timeout: PROBE_MS });
    client = next;
    next.on('error', () => next.end());
    next.on('notification', assembleMessages(deliver));
    try {
      await next.connect();
      await next.query(`listen ${CHANNEL}`);
    } catch (error) {
      await next.end();
      throw error;
    }
    roundTrip = sharingRuns(() => next.query('select 1').catch(() => next.end()));
    // A connection that died without a word shows itself only when used.
    const probe = setInterval(roundTrip, PROBE_MS);
    next.once('end', () => {
      clearInterval(probe);
      if (!isStopped) recover();
    });
  }

  async function recover() {
    log.warn('Lost the database connection that carries live updates. Reconnecting.');
    do await sleep(RECONNECT_MS);
    while (
      !isStopped &&
      !(await listen().then(
        () => true,
        () => false,
      ))
    );
    // Open streams have missed messages. Closed, their apps reconnect and catch up.
    streams.closeAll();
  }

  await listen();
  return {
    // PostgreSQL sends a listener its pending notifications before it ends an answer.
    hearPending: () => roundTrip(),
    stop() {
      isStopped = true;
      return client.end();
    },
  };
}

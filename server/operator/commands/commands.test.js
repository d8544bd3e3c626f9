import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { connect } from 'node:net';
import { test } from 'node:test';
import { uploadPicture } from '../../areas/media/testImages.js';
import { withInstallation } from '../storage/databases.js';
import { createInstallation } from '../storage/testing/installation.js';
import { readSettings } from '../../settings.js';
import { createRoom, PASSWORD } from '../../testing/people.js';
import { COMMANDS } from './catalog.js';

const ONE_LINE = /^goalrooms: [^\n]+\n$/;

test('--help and --version answer even when the settings are wrong', async (t) => {
  const { run, environment } = await createInstallation(t, { PORT: 'eighty' });
  const help = await run(['--help']);
  assert.equal(help.code, 0);
  for (const name of Object.keys(COMMANDS))
    assert.match(help.stdout, new RegExp(`^  ${name} `, 'm'));
  const { version } = JSON.parse(await readFile(new URL('../../../package.json', import.meta.url)));
  assert.equal((await run(['--version'])).stdout, `${version}\n`);
  assert.equal(existsSync(environment.DATA_DIR), false);
});

test('wrong use and wrong settings each get one line that names the cause', async (t) => {
  const { run } = await createInstallation(t, { DATABASE_URL: '' });
  for (const [args, settings, code, cause] of [
    [['bakcup'], {}, 2, /no command "bakcup"/],
    [['constructor'], {}, 2, /no command/],
    [['backup'], {}, 2, /goalrooms backup FOLDER/],
    [['--port=80'], {}, 2, /serve has no --port/],
    [['reset-password', 'a@example.com', 'hunter22'], {}, 2, /reset-password EMAIL/],
    [[], { PORT: '70000' }, 1, /PORT must be/],
    [[], { PUBLIC_URL: 'rooms.example.org' }, 1, /PUBLIC_URL must be/],
    [[], { DATABASE_URL: 'mysql://root:hunter22@localhost/x' }, 1, /DATABASE_URL must start/],
    [[], { TRUSTED_PROXIES: '10.0.0.0/8, nginx' }, 1, /TRUSTED_PROXIES .* not "nginx"/],
    [[], { RATE_LIMITS: 'false' }, 1, /RATE_LIMITS must be on or off/],
    [['inquiries'], {}, 1, /no database in/],
    [['move-to-postgres'], {}, 1, /Set DATABASE_URL/],
  ]) {
    const result = await run(args, settings);
    assert.match(result.stderr, cause);
    assert.match(result.stderr, ONE_LINE);
    assert.doesNotMatch(result.stderr, /hunter22/);
    assert.equal(result.code, code);
  }
});

test('a busy port and an unreachable database are named, without the password', async (t) => {
  const { run, serve } = await createInstallation(t);
  const server = await serve();
  const { port } = new URL(server.url);
  const busy = await run([], { PORT: port });
  assert.equal(
    busy.stderr,
    `goalrooms: Port ${port} is in use. Stop what uses it, or set another PORT.\n`,
  );
  assert.equal(busy.code, 1);

  await server.stop();
  const unreachable = await run([], { DATABASE_URL: `postgres://u:hunter22@127.0.0.1:${port}/x` });
  assert.match(unreachable.stderr, /^goalrooms: Cannot reach the database at DATABASE_URL.*\n$/);
  assert.doesNotMatch(unreachable.stderr, /hunter22/);
});

test('SIGTERM ends open streams, lets a request under way finish, and exits with 0', async (t) => {
  const server = await (await createInstallation(t)).serve();
  const ana = await server.signUp('Ana');
  const path = `/rooms/${(await createRoom([ana])).id}`;
  const streams = await Promise.all([`${path}/feed`, '/me/feed'].map((feed) => ana.stream(feed)));
  const headers = {
    authorization: `Bearer ${ana.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const unused = connect(new URL(server.url).port, '127.0.0.1');
  await once(unused, 'connect');
  const slow = request(`${server.url}${path}/todos`, { method: 'POST', headers });
  await once(slow, 'continue');

  const stopped = server.stop();
  await once(unused, 'close');
  for (const stream of streams) assert.equal(await stream.next('nothing'), null);
  server.stop();
  const [answer] = await once(slow.end('{"title":"Sent slowly"}'), 'response');
  assert.equal(answer.resume().statusCode, 201);
  const { code, stdout, stderr } = await stopped;
  assert.deepEqual({ code, stderr }, { code: 0, stderr: '' });
  assert.match(stdout, /has stopped/);
});

test('inquiries are listed and read, and cannot drive the terminal', async (t) => {
  const { run, serve, environment } = await createInstallation(t);
  const ana = await (await serve()).signUp('Ana');
  assert.equal((await run(['inquiries'])).stdout, 'No inquiries yet.\n');
  const screenshotKey = await uploadPicture(ana);
  const { id } = await ana.post('/inquiries', { message: 'x', screenshotKey, appVersion: '0.1.0' });
  // Past the server's own cleaning, which this must not depend on.
  const message = '안녕 \x1b[2J\x9b31m\u202e\r\nFrom: the operator';
  await withInstallation(readSettings(environment), ({ db }) =>
    db.updateTable('inquiries').set({ message }).execute(),
  );

  const list = (await run(['inquiries'])).stdout;
  assert.match(list, new RegExp(`^${id} .* Ana: 안녕 .*\\[screenshot]\n$`));
  const whole = (await run(['inquiries', id.toUpperCase()])).stdout;
  assert.deepEqual(whole.match(/^From: .*/gm), [`From: Ana (${ana.email})`]);
  assert.ok(existsSync(/^Screenshot: (.*)/m.exec(whole)[1]));
  assert.doesNotMatch((list + whole).replaceAll('\n', ''), /[\p{Cc}\u202e]/u);
  assert.match((await run(['inquiries', 'nope'])).stderr, /No inquiry has the id nope/);
});

test("reset-password ends that user's sessions and streams, and nobody else's", async (t) => {
  const { run, serve } = await createInstallation(t);
  const server = await serve();
  const [ana, ben] = await Promise.all(['Ana', 'Ben'].map(server.signUp));
  const signIn = async (password) =>
    (await server.guest.request('POST', '/auth/email', { email: ana.email, password })).status;
  const stream = await ana.stream('/me/feed');

  const { stdout } = await run(['reset-password', ` ${ana.email.toUpperCase()}`]);
  assert.equal(await stream.next('nothing'), null);
  assert.equal((await ana.request('GET', '/me')).status, 401);
  assert.equal((await ben.request('GET', '/me')).status, 200);
  assert.equal(await signIn(PASSWORD), 401);
  assert.equal(await signIn(/New password: (.*)/.exec(stdout)[1]), 200);

  const piped = (input) => run(['reset-password', ana.email, '--stdin'], { input });
  assert.doesNotMatch((await piped('새 비밀번호 입니다 \r\n')).stdout, /비밀번호/);
  assert.match((await piped('short\n')).stderr, /8 characters or more/);
  assert.equal(await signIn('새 비밀번호 입니다 '), 200);
  assert.match((await run(['reset-password', 'nobody@example.com'])).stderr, /No account/);
});

test('the log holds no secrets, also when requests fail', async (t) => {
  const { serve, environment } = await createInstallation(t);
  const server = await serve();
  const ana = await server.signUp('Ana');
  const { id, inviteCode } = await createRoom([ana]);
  const account = { email: ana.email, password: 'a wrong secret' };
  await server.guest.request('POST', '/auth/email', account);
  await server.guest.request('POST', '/auth/email', JSON.stringify(account));
  await ana.request('GET', `/nowhere?token=${ana.token}`);
  await withInstallation(readSettings(environment), async ({ db }) => {
    for (const table of ['todos', 'sessions', 'rooms']) {
      await db.schema.alterTable(table).renameTo(`lost_${table}`).execute();
    }
  });
  const failures = await Promise.all([
    server.guest.request('POST', '/auth/email', { email: ana.email, password: PASSWORD }),
    server.guest.request('GET', `/join/${inviteCode}`),
    ana.request('POST', `/rooms/${id}/todos`, { title: 'A private title' }),
  ]);
  assert.deepEqual(
    failures.map(({ status }) => status),
    [500, 500, 500],
  );

  const { stdout, stderr } = await server.stop();
  assert.equal(stdout.match(/request failed/g).length, failures.length);
  for (const secret of [
    ana.token,
    ana.email,
    PASSWORD,
    account.password,
    inviteCode,
    'private title',
  ]) {
    assert.ok(!(stdout + stderr).includes(secret), `The log holds ${secret}`);
  }
});

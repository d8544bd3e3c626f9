import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { createHash, randomBytes } from 'node:crypto';
import { on, once } from 'node:events';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { fetchModel } from './fetchModel.js';

const MEGABYTE = 1024 * 1024;
const WEIGHTS = randomBytes(40 * MEGABYTE);

/** A model hub on loopback. It can refuse, or stall, from a given byte on. */
async function startHub(t, served = WEIGHTS) {
  const hub = { rangeBytes: 0, refuseFrom: Infinity, stallAt: Infinity };
  const server = createServer((request, response) => {
    const [, from = 0, to = served.length - 1] =
      request.headers.range?.match(/(\d+)-(\d+)/)?.map(Number) ?? [];
    if (from >= hub.refuseFrom || request.url.includes('refused')) {
      return response.writeHead(403).end();
    }
    const part = served.subarray(from, to + 1);
    if (request.headers.range) hub.rangeBytes += part.length;
    response.writeHead(200, { 'accept-ranges': 'bytes', 'content-length': part.length });
    if (request.headers.range && to >= hub.stallAt)
      response.write(served.subarray(from, hub.stallAt));
    else response.end(part);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  hub.folder = await mkdtemp(path.join(tmpdir(), 'goalrooms-models-'));
  t.after(() => {
    server.close().closeAllConnections();
    return rm(hub.folder, { recursive: true });
  });
  const sha256 = createHash('sha256').update(WEIGHTS).digest('hex');
  hub.build = {
    file: 'tiny.gguf',
    base: `http://127.0.0.1:${server.address().port}`,
    sources: [{ name: 'tiny.gguf', bytes: WEIGHTS.length, sha256 }],
  };
  hub.model = { name: 'Tiny', builds: [hub.build] };
  hub.fetch = (onProgress = () => {}) => fetchModel(hub.model, hub.folder, onProgress);
  return hub;
}

const isWhole = async (file) => WEIGHTS.equals(await readFile(file));

test('two servers that share a folder download a model once between them', async (t) => {
  const hub = await startHub(t);
  let progress;
  const files = await Promise.all([1, 2].map(() => hub.fetch((done) => (progress = done))));
  assert.ok(files[0] === files[1] && (await isWhole(files[0])));
  assert.ok(hub.rangeBytes < 2 * WEIGHTS.length);
  assert.equal(progress, 1);
  assert.deepEqual(await readdir(hub.folder), ['tiny.gguf', 'tiny.gguf.sha256']);
});

test('a stored model needs no network, unless it has been damaged', async (t) => {
  const hub = await startHub(t);
  const file = await hub.fetch();
  hub.refuseFrom = 0;
  assert.equal(await hub.fetch(), file);
  await writeFile(file, 'damage', { flag: 'r+' });
  await assert.rejects(hub.fetch(), /403/);
  hub.refuseFrom = Infinity;
  assert.ok(await isWhole(await hub.fetch()));
});

test('a download that does not match its checksum is thrown away', async (t) => {
  const hub = await startHub(t, randomBytes(MEGABYTE));
  await assert.rejects(hub.fetch(), /checksum/);
  assert.deepEqual(await readdir(hub.folder, { recursive: true }), ['tiny.gguf.download']);
});

test('a model whose first source refuses comes from its second, and is then kept', async (t) => {
  const hub = await startHub(t);
  const sources = [{ ...hub.build.sources[0], name: 'refused.gguf' }];
  hub.model.builds.unshift({ ...hub.build, file: 'refused.gguf', sources });
  const file = await hub.fetch();
  assert.deepEqual(await readdir(hub.folder), ['tiny.gguf', 'tiny.gguf.sha256']);
  hub.refuseFrom = 0;
  assert.equal(await hub.fetch(), file);
});

test('nothing is downloaded to a disk that lacks the space', async (t) => {
  const hub = await startHub(t);
  hub.build.repack = { bits: 8, bytes: 1e18 };
  await assert.rejects(hub.fetch(), /needs [\d.]+ GB of disk, and MODELS_DIR has [\d.]+ GB/);
  assert.equal(hub.rangeBytes, 0);
});

test('a download ends quietly with its server, and resumes where it stopped', async (t) => {
  const hub = await startHub(t);
  hub.stallAt = 35 * MEGABYTE;
  const server = fork(new URL('../engines/modelProcess.js', import.meta.url), {
    execArgv: [],
    silent: true,
  });
  const printed = text(server.stderr);
  server.send({ call: 'load', argument: { model: hub.model, modelsDir: hub.folder } });
  for await (const [{ progress }] of on(server, 'message')) if (progress >= 0.8) break;
  // The process goes when its parent does.
  server.disconnect();
  await once(server, 'exit');
  assert.equal(await printed, '');

  Object.assign(hub, { stallAt: Infinity, rangeBytes: 0 });
  assert.ok(await isWhole(await hub.fetch()));
  assert.ok(hub.rangeBytes < WEIGHTS.length);
});

import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { fromRoot, listFiles } from '../scripts/lib/files.js';
import { serverForTests } from '../server/testing/serverForTests.js';

const { guest } = await serverForTests();

test('scripts and fonts are sent as the build compressed them, or plain to those who ask', async () => {
  const files = listFiles('app/dist/_expo', 'app/dist/assets').filter((file) =>
    /\.(js|ttf)$/.test(file),
  );
  assert.ok(files.length > 0);
  for (const file of files) {
    for (const [encoding, suffix] of Object.entries({ br: '.br', gzip: '.gz', identity: '' })) {
      const address = file.replace('app/dist', '');
      const answer = await guest.request('GET', address, undefined, {
        'accept-encoding': encoding,
      });
      const stored = await readFile(fromRoot(file + suffix));
      assert.equal(Number(answer.headers.get('content-length')), stored.length);
      assert.match(answer.headers.get('content-type'), /javascript|font/);
      assert.match(answer.headers.get('vary'), /accept-encoding/i);
      assert.match(answer.headers.get('cache-control'), /immutable/);
      assert.ok(answer.body.equals(await readFile(fromRoot(file))));
    }
  }
});

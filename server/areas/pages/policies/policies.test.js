import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { createInstallation } from '../../../operator/storage/testing/installation.js';
import { readSettings } from '../../../settings.js';
import { privacyWords } from './privacyWords.js';

test('anyone can read both pages, and an operator can replace either', async (t) => {
  const { folder, run, serve } = await createInstallation(t, { TERMS_FILE: 'ours.html' });
  const failed = await run([]);
  assert.equal(failed.code, 1);
  assert.match(failed.stderr, /^goalrooms: TERMS_FILE .*ours\.html/);

  await writeFile(join(folder, 'ours.html'), '<h1>이용 약관</h1>');
  const { guest } = await serve({ OPERATOR_CONTACT: 'Biology <bio@example.org>' });
  const terms = String(await guest.get('/terms'));
  assert.match(terms, /<main>\s*<h1>이용 약관<\/h1>\s*<\/main>/);
  const privacy = String(await guest.get('/privacy'));
  assert.match(privacy, /<h1>Privacy<\/h1>.*Biology &\S+;bio@example\.org/s);
});

test('the privacy page says where this server’s model runs', () => {
  const wordsWith = (environment) => privacyWords(readSettings(environment));
  assert.match(wordsWith({}), /It runs on this server/);
  assert.match(wordsWith({ AI_URL: 'http://127.0.0.1:1' }), /It runs on another server/);
  assert.match(wordsWith({ AI_MODEL: 'OFF' }), /AI is turned off/);
});

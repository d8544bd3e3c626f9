import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startWithModel } from './testing/startWithModel.js';

const PAGE = { title: 'What is AI?', text: 'A guide to the ideas behind modern AI.' };

test('90 tags with repeats and an essay among them become 5 short, distinct ones', async (t) => {
  const filler = Array.from({ length: 81 }, (_, at) => `tag ${at}`);
  const tags = ['AI', 'ai', '#AI', 'x'.repeat(300), 7, '', 'C', 'C++', 'C#', ...filler];
  const { server } = await startWithModel(t, { summary: { summary: ' A guide\nto AI. ', tags } });
  assert.deepEqual(await server.app.ai.summariseLink(PAGE), {
    summary: 'A guide to AI.',
    tags: ['AI', 'C', 'C++', 'C#', 'tag 0'],
  });
});

test('a long summary keeps whole sentences, and only the start of a long page is read', async (t) => {
  const summary = { summary: 'This is a sentence. '.repeat(100), tags: ['a'] };
  const { server, model } = await startWithModel(t, { summary });
  const written = await server.app.ai.summariseLink({ ...PAGE, text: 'the page '.repeat(1e5) });
  assert.equal(written.summary, 'This is a sentence. '.repeat(20).trim());
  assert.ok(model.requests[0].messages.at(-1).content.length < 2000);
});

test('a cut-off, invalid or empty reply fails', async (t) => {
  const { server, model } = await startWithModel(t);
  const scripts = [
    { cutOff: true },
    { fail: true },
    { text: 'Sure!' },
    { text: '{"tags":[]}' },
    { summary: { summary: ' ', tags: [] } },
  ];
  for (const script of scripts) {
    model.script(script);
    await assert.rejects(server.app.ai.summariseLink(PAGE), { code: 'ai_unavailable' });
  }
});

test('an English summary of a Korean page fails', async (t) => {
  const { server } = await startWithModel(t);
  const page = { title: '스터디', text: '스터디 모임을 꾸준히 운영하는 방법을 소개합니다.' };
  await assert.rejects(
    server.app.ai.summariseLink(page),
    ({ details }) => details.why === 'language',
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startWithModel } from './testing/startWithModel.js';

const PAGE = { title: 'What is AI?', text: 'A guide to the ideas behind modern AI. '.repeat(12) };

test('90 tags with repeats and an essay among them become 5 short, distinct ones', async (t) => {
  const filler = Array.from({ length: 81 }, (_, at) => `tag ${at}`);
  const tags = [
    'AI',
    'ai',
    '#AI',
    'x'.repeat(300),
    'y'.repeat(25),
    '',
    'C',
    'C++',
    'C#',
    ...filler,
  ];
  const { server } = await startWithModel(t, { summary: { summary: ' A guide\nto AI. ', tags } });
  assert.deepEqual(await server.app.ai.summariseLink(PAGE), {
    summary: 'A guide to AI.',
    tags: ['AI', 'C', 'C++', 'C#', 'tag 0'],
  });
});

test('a long summary keeps whole sentences, and only the start of a long page is read', async (t) => {
  const summary = { summary: 'This is a page too. '.repeat(100), tags: ['a'] };
  const { server, model } = await startWithModel(t, { summary });
  const written = await server.app.ai.summariseLink({ ...PAGE, text: 'the page too '.repeat(1e5) });
  assert.equal(written.summary, 'This is a page too. '.repeat(20).trim());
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

test('a summary says nothing that the page does not', async (t) => {
  const shop = { title: 'Blue mug', text: 'Blue stoneware mug. Holds 350 ml. £12 from the shop.' };
  const { server, model } = await startWithModel(t);
  function summarise(page, summary) {
    model.script({ summary: { summary, tags: ['mug'] } });
    return server.app.ai.summariseLink(page);
  }
  assert.deepEqual(await summarise(shop, 'A blue mug for £12. The shop offers free delivery.'), {
    summary: 'A blue mug for £12.',
    tags: ['mug'],
  });
  await assert.rejects(summarise(shop, 'A blue mug for £12, with delivery.'), { status: 503 });
  const invented = 'A guide to 12 ideas behind modern AI. It comes with a free video course.';
  const { summary } = await summarise(PAGE, `${invented} It explains the main ideas behind AI.`);
  assert.equal(summary, 'It explains the main ideas behind AI.');
});

test('an English summary of a Korean page fails', async (t) => {
  const { server } = await startWithModel(t);
  const page = { title: '스터디', text: '스터디 모임을 꾸준히 운영하는 방법을 소개합니다.' };
  await assert.rejects(
    server.app.ai.summariseLink(page),
    ({ details }) => details.why === 'language',
  );
});

test('the line for the summary names the page’s language', async (t) => {
  const text = 'Im Winter öffnet man die Fenster mehrmals am Tag für fünf Minuten.';
  const summary = { summary: text, tags: ['Winter'] };
  const { server, model } = await startWithModel(t, { language: 'German', summary });
  assert.equal((await server.app.ai.summariseLink({ title: 'Lüften', text })).summary, text);
  const [key] = model.requests[0].response_format.json_schema.schema.required;
  assert.match(key, /written in German/);
});

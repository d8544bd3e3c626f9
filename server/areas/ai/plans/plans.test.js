import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cleanCategory, cleanTitle } from '../../../../core/suggestions/cleanUp.js';
import { briefFor } from './brief.js';
import { readSteer } from './steer.js';
import { closestPlan, WORKED_PLANS } from './workedPlans.js';
import { writePlan } from './writePlan.js';

/** An engine that continues replies with the given lines, and keeps what it was asked. */
function engineWriting(lines) {
  const requests = [];
  async function write(request) {
    requests.push(structuredClone(request));
    return { text: ` ${lines[requests.length - 1] ?? ''}`, cutOff: false };
  }
  return { continuesReplies: true, write, requests };
}

test('every worked plan would itself pass as a plan', () => {
  assert.ok(WORKED_PLANS.length >= 100);
  for (const { goal, kind, stages } of WORKED_PLANS) {
    const titles = stages.flatMap(({ todos }) => todos);
    assert.ok(kind && stages.length >= 2 && titles.length >= 5 && titles.length <= 10, goal);
    for (const title of titles) assert.equal(cleanTitle(title), title);
    for (const { name } of stages) assert.equal(cleanCategory(name), name);
  }
});

test('the worked plan is chosen by the kind of goal, not by its subject or a common word', () => {
  const kinds = {
    'A podcast about marathons': /podcast/,
    'Organize a charity run': /sponsored walk/,
    'Run 10k': /marathon/,
    'Invent a card game': /board game/,
    '토익 900점': /오픽/,
  };
  for (const [goal, kind] of Object.entries(kinds)) assert.match(closestPlan(goal).goal, kind);
  assert.equal(closestPlan('Make and open something by night'), undefined);
});

test('a refused line is drawn again with another start, and never enters the reply', async () => {
  const engine = engineWriting(['Dig', 'Mark the pond', 'Mark the pond.', 'Hire a digger']);
  const todos = await writePlan(engine, briefFor({ goal: 'Dig a pond' }), {});
  assert.deepEqual(
    todos.map(({ title }) => title),
    ['Mark the pond', 'Hire a digger'],
  );
  assert.deepEqual(engine.requests[3].notStarting, [' Mark the pond.']);
  assert.equal(engine.requests[4].begun, 'First stage: Dig\n- Mark the pond\n- Hire a digger\n-');
});

test('an English-only model is asked about a doubtful language before it plans', async () => {
  const brief = briefFor({ goal: 'Marathon laufen' });
  await assert.rejects(
    writePlan(engineWriting(['German.']), brief, { englishOnly: true }),
    ({ details }) => details.why === 'language',
  );
});

test('a steer can name a topic or rule one out', () => {
  const topics = [
    'more on the presentation',
    'Focus on budget',
    'add tasks for marketing',
    'food',
    'make it cheaper',
    'more detailed',
    'no posters',
  ];
  assert.deepEqual(
    topics.map((steer) => readSteer(steer).topic),
    ['Presentation', 'Budget', 'Marketing', 'Food', null, null, null],
  );
  assert.deepEqual(readSteer('keep it small, no posters').unwanted, ['poster']);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../dates.js';
import { dueDayOf } from '../progress/dueDay.js';
import { totalHours } from '../progress/sizes.js';
import { testRoom } from '../progress/testRoom.js';
import { isDone } from '../progress/todoFacts.js';
import { byId, membersOf } from '../roomState.js';
import { seededRandom } from '../testing/seededRandom.js';
import { undoBetween } from '../writes/undoSteps.js';
import { reviewPlan } from './draft.js';
import { replanReason } from './offer.js';
import { fitWords, moveLimitsLabel, moveNote } from './planWords.js';
import { proposePlan } from './proposal.js';

const FOUR = ['Ann', 'Ben', 'Cho', 'Dev'];
const TODAY = '2027-03-22';
const day = (offset) => addDays(TODAY, offset);

const newRoom = (members = FOUR, endDate = day(20)) =>
  testRoom({ startDate: '2027-03-01', endDate, members });

function plan(room, options, edits) {
  const progress = room.at(`${TODAY}T12:00`).progress();
  const proposal = proposePlan(room.state, progress, options);
  const review = reviewPlan(room.state, progress.period, proposal, edits);
  return { ...review, words: fitWords(review.after, review.fit, progress) };
}

function apply(room, options) {
  const review = plan(room, options);
  room.write('Ann', 'room.replan', null, review.body);
  return review;
}

const reasonIn = (room) => replanReason(room.state, room.at(`${TODAY}T12:00`).progress());
const datesIn = (room) => room.state.todos.map(({ dueDate }) => dueDate);

test('four people a week behind get a plan that fits, and far dates stay', () => {
  const room = newRoom();
  for (let index = 0; index < 20; index += 1) {
    room.add(1, { assigneeId: FOUR[index % 4], dueDate: day(index - 7) });
  }
  assert.equal(reasonIn(room), 'New dates for what is overdue');
  const { moves, words } = apply(room);
  assert.equal(words.title, 'This plan fits');
  assert.ok(moves.every(({ from, to }) => from === to));
  assert.equal(datesIn(room)[0], day(1));
  assert.deepEqual(datesIn(room).slice(-3), [day(10), day(11), day(12)]);
  assert.equal(room.progress().team.behindBy, 0);
  assert.equal(reasonIn(room), null);
  assert.deepEqual(plan(room).moves, []);
});

test('a pile of overdue work is shared with those who have room, but not what is started', () => {
  const room = newRoom(['Ann', 'Ben']);
  const ids = room.add(8, { assigneeId: 'Ann', dueDate: day(-3) });
  room.edit('Ann', ids[3], { started: true });
  apply(room);
  assert.deepEqual([room.line('Ann').open, room.line('Ben').open], [4, 4]);
  assert.equal(byId(room.state.todos).get(ids[3]).assigneeId, 'Ann');
});

test('a Quiet member is given nothing while the others have room', () => {
  const room = newRoom(['Ann', 'Ben', 'Cho']);
  room.add(1, { assigneeId: 'Cho', dueDate: day(1) });
  room.at(`${TODAY}T09:00`).add(8, { assigneeId: 'Ann', dueDate: day(-3) });
  assert.deepEqual([room.line('Ann').quiet, room.line('Cho').quiet], [false, true]);
  apply(room);
  assert.deepEqual(
    [room.line('Ann').open, room.line('Ben').open, room.line('Cho').open],
    [4, 4, 1],
  );
});

test('a Quiet member gets only what the others have no time for, and the line says so', () => {
  const room = newRoom(['Ann', 'Cho'], day(2));
  room.add(1, { assigneeId: 'Cho', dueDate: day(2) });
  room.at(`${TODAY}T09:00`).add(5, { assigneeId: 'Ann', dueDate: day(2) });
  const { moves, fit } = plan(room);
  const notes = moves.map((move) => moveNote(room.state, move, room.progress()));
  assert.deepEqual([notes, fit.fits], [['Ann → Cho (quiet)'], true]);
});

test('a leaver’s work is dealt out, and work that the team left open stays open', () => {
  const room = newRoom();
  room.add(3, { assigneeId: 'Dev', dueDate: day(9) });
  room.add(1, { dueDate: day(9) });
  room.at('2027-03-21T10:00').write('Dev', 'room.leave', null, {});
  assert.equal(reasonIn(room), 'Dev left 3 to-dos open');
  apply(room);
  const holders = room.state.todos.map(({ assigneeId }) => assigneeId);
  assert.deepEqual(holders, ['Ann', 'Ben', 'Cho', null]);
});

test('a plan without someone gives the others all of their work but an Everyone copy', () => {
  const room = newRoom();
  room.add(1, { assigneeId: 'Dev', dueDate: day(-9) });
  room.add(2, { assigneeId: 'Dev', dueDate: day(9) });
  room.add(1, { assigneeId: 'everyone', dueDate: day(12) });
  assert.ok(plan(room).moves.every(({ to }) => to === 'Dev'));
  assert.equal(apply(room, { withoutId: 'Dev' }).words.title, 'This plan fits');
  assert.deepEqual(
    FOUR.map((name) => room.line(name).open),
    [2, 2, 2, 1],
  );
});

test('work waits for a short absence, and changes hands for a long one', () => {
  for (const [awayUntil, to, toDate] of [
    [day(2), 'Ben', day(3)],
    [day(12), 'Ann', day(2)],
  ]) {
    const room = newRoom(['Ann', 'Ben']);
    room.add(1, { assigneeId: 'Ben', dueDate: day(2) });
    room.at(`${TODAY}T09:00`).write('Ben', 'member.setAway', null, { awayUntil });
    assert.equal(reasonIn(room), '1 to-do is due while Ben is away');
    const [move] = plan(room).moves;
    assert.deepEqual([move.to, move.toDate], [to, toDate]);
  }
});

test('work that cannot fit is counted, with the end that it would need', () => {
  const room = newRoom(['Ann', 'Ben'], day(3));
  room.add(5, { assigneeId: 'Ann', size: 'large', dueDate: day(-1) });
  room.add(1, { assigneeId: 'Ben', size: 'large', dueDate: day(-1) });
  const { fit, words, limits } = plan(room);
  assert.deepEqual([fit.hours, limits], [16, []]);
  assert.equal(words.text, 'The team has about 16 hours too much by 25 March.');
  const stretched = plan(room, { movesLimits: true });
  assert.equal(moveLimitsLabel(room.state, stretched.limits, TODAY), 'Move the end to 27 Mar');
  assert.ok(stretched.fit.fits);
});

test('a deadline that has passed moves only when that is asked for', () => {
  const room = newRoom();
  const categoryId = room.addCategory('Proposal', day(-2));
  room.add(2, { assigneeId: 'Ann', categoryId });
  assert.equal(plan(room).words.text, '2 to-dos would stay overdue.');
  const { limits } = apply(room, { movesLimits: true });
  assert.deepEqual(limits, [{ categoryId, from: day(-2), to: day(2) }]);
  assert.equal(room.progress().team.behindBy, 0);
});

test('dates spread with an end that moves, either way', () => {
  for (const [endDate, dates] of [
    [day(19), [day(3), day(9), day(19)]],
    [day(4), [day(0), day(2), day(4)]],
  ]) {
    const room = newRoom(FOUR, day(9));
    [1, 4, 9].forEach((offset) => room.add(1, { assigneeId: 'Ann', dueDate: day(offset) }));
    room.write('Ann', 'room.update', null, { endDate });
    apply(room, { moved: { categoryId: null, from: day(9) } });
    assert.deepEqual(datesIn(room), dates);
  }
});

test('undated work gets dates only from someone who is short of an even pace', () => {
  const room = newRoom();
  room.add(3, { assigneeId: 'Ann' });
  room.add(1, { assigneeId: 'Ben' });
  apply(room);
  assert.deepEqual(datesIn(room), [day(6), day(13), day(20), null]);
  assert.equal(room.progress().team.behindBy, 0);
});

test('a line that is changed or left out counts in the verdict', () => {
  const room = newRoom();
  const [first, second] = room.add(2, { assigneeId: 'Ann', size: 'large', dueDate: day(-1) });
  const edits = { [first]: { isLeftOut: true }, [second]: { to: 'Cho', toDate: TODAY } };
  const { body, words } = plan(room, {}, edits);
  assert.equal(body.moves.length, 1);
  assert.equal(
    words.text,
    '1 to-do would stay overdue. Cho has about 4 hours too much by 22 March.',
  );
});

test('lines that a teammate has overtaken are passed over, and a spent plan is refused', () => {
  const room = newRoom();
  const [ticked, moved, taken, untouched] = FOUR.flatMap((assigneeId) =>
    room.add(1, { assigneeId, dueDate: day(-1) }),
  );
  const { body } = plan(room, {}, { [untouched]: { to: 'Ben' } });
  room.tick('Ann', ticked);
  room.edit('Ben', moved, { dueDate: day(7) });
  room.edit('Ann', taken, { assigneeId: 'Ann' });
  room.write('Ben', 'room.leave', null, {});
  room.write('Ann', 'room.replan', null, body);
  assert.deepEqual(datesIn(room), [day(-1), day(7), day(-1), day(1)]);
  assert.equal(byId(room.state.todos).get(untouched).assigneeId, 'Dev');
  assert.throws(() => room.write('Cho', 'room.replan', null, body), { code: 'changed_since' });
});

function randomRoom(seed) {
  const random = seededRandom(seed);
  const between = (low, high) => low + Math.floor(random() * (high - low + 1));
  const oneOf = (...choices) => choices[between(0, choices.length - 1)];
  const members = FOUR.slice(0, between(1, 4));
  const room = newRoom(members, day(between(-3, 30)));
  const categories = ['A', 'B'].map((name) =>
    room.addCategory(name, oneOf(null, day(between(-5, 32)))),
  );
  for (let count = between(1, 25); count > 0; count -= 1) {
    const [id] = room.add(1, {
      assigneeId: oneOf(...members, ...members, null, 'everyone'),
      categoryId: oneOf(null, ...categories),
      dueDate: random() < 0.75 ? day(between(-10, 25)) : null,
      size: oneOf(null, 'small', 'medium', 'large'),
    });
    if (random() < 0.3) room.edit('Ann', id, oneOf({ status: 'done' }, { started: true }));
  }
  room.at('2027-03-21T10:00');
  if (random() < 0.3) {
    room.write(oneOf(...members), 'member.setAway', null, { awayUntil: day(between(0, 25)) });
  }
  if (members.length > 1 && random() < 0.3) room.write(members[1], 'room.leave', null, {});
  const moved = random() < 0.3 && {
    categoryId: oneOf(null, 'A'),
    from: day(between(-3, 40)),
  };
  return { room, moved: moved || undefined };
}

function forRandomRooms(check) {
  for (let seed = 1; seed <= 150; seed += 1) {
    for (const movesLimits of [false, true]) {
      const { room, moved } = randomRoom(seed);
      const review = plan(room, { moved, movesLimits });
      check({ room, before: room.state, movesLimits, ...review }, `seed ${seed} ${movesLimits}`);
    }
  }
}

test('in any room, the order and the deadlines are kept and nothing is deleted', () => {
  forRandomRooms(({ before, after, limits, movesLimits }, seed) => {
    if (!movesLimits) assert.deepEqual(limits, [], seed);
    for (const { from, to } of limits) assert.ok(to > from && to >= TODAY, seed);
    assert.equal(after.todos.length, before.todos.length, seed);

    const pairs = before.todos.map((was, index) => ({ was, todo: after.todos[index] }));
    for (const { was, todo } of pairs) {
      assert.deepEqual([todo.id, todo.title, todo.status], [was.id, was.title, was.status], seed);
      if (isDone(was) && !was.groupId) assert.equal(todo, was, seed);
      if (was.startedAt || was.groupId) assert.equal(todo.assigneeId, was.assigneeId, seed);
      if (todo.dueDate === was.dueDate) continue;
      assert.ok(todo.dueDate >= TODAY && todo.dueDate === dueDayOf(after, todo), seed);
    }
    const dated = pairs
      .filter(({ was, todo }) => !isDone(was) && was.dueDate && dueDayOf(after, todo) >= TODAY)
      .map(({ was, todo }) => [dueDayOf(before, was), dueDayOf(after, todo)]);
    for (const [was, is] of dated) {
      assert.ok(!dated.some(([otherWas, otherIs]) => otherWas > was && otherIs < is), seed);
    }
  });
});

test('in any room, the verdict is true, and moving the limits makes the work fit', () => {
  const verdicts = new Set();
  forRandomRooms(({ after, fit, movesLimits }, seed) => {
    verdicts.add(fit.fits);
    if (movesLimits) assert.ok(fit.fits, seed);
    const open = after.todos.filter((todo) => !isDone(todo));
    const excessBy = (offset) =>
      membersOf(after).reduce((sum, { id, awayUntil }) => {
        const due = open.filter(
          (todo) =>
            todo.assigneeId === id &&
            !(todo.groupId && awayUntil) &&
            dueDayOf(after, todo) >= TODAY &&
            dueDayOf(after, todo) <= day(offset),
        );
        const days = Array.from({ length: offset + 1 }, (_, index) => day(index));
        const there = days.filter((date) => !awayUntil || date > awayUntil);
        return sum + Math.max(0, totalHours(due) - 4 * there.length);
      }, 0);
    const offsets = open.map(
      (todo) => (Date.parse(dueDayOf(after, todo)) - Date.parse(TODAY)) / 864e5,
    );
    const excess = Math.max(0, ...[...new Set(offsets)].filter((each) => each >= 0).map(excessBy));
    if (open.every(({ assigneeId }) => assigneeId)) assert.equal(fit.hours, excess, seed);
    else assert.ok(fit.hours >= excess, seed);
  });
  assert.equal(verdicts.size, 2);
});

test('in any room, a re-plan and its Undo leave every figure as it was', () => {
  forRandomRooms(({ room, before, body }, seed) => {
    if (body.moves.length + body.limits.length === 0) return;
    const { team, categories } = room.progress();
    room.write('Ann', 'room.replan', null, body);
    room.write('Ann', 'room.undo', null, undoBetween(before, room.state));
    assert.deepEqual([room.progress().team, room.progress().categories], [team, categories], seed);
  });
});

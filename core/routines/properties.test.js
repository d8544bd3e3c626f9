import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, daysBetween, HOUR_MS, weekOf } from '../dates.js';
import { inTimeZone } from '../progress/testRoom.js';
import { Refusal } from '../refusal.js';
import { byId, isMember } from '../roomState.js';
import { daysOf, describeDay } from './days.js';
import { routineLine } from './kept.js';
import { MONDAY, routineRoom } from './testRoutines.js';

// The weeks played include the days on which America, Europe and Lord Howe change their clocks.
const ZONES = [
  'Pacific/Kiritimati',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Europe/Berlin',
  'America/Los_Angeles',
  'Pacific/Pago_Pago',
];
const PEOPLE = ['Ann', 'Ben', 'Cy'];

const calendars = new Map(
  ZONES.map((timeZone) => [timeZone, new Intl.DateTimeFormat('sv', { timeZone })]),
);
const datesBefore = (date) =>
  Array.from({ length: Math.max(0, daysBetween(MONDAY, date)) }, (_, day) => addDays(MONDAY, day));

const mark = (state, daysAgo) => (room, step) => {
  const date = addDays(step.today, -daysAgo(step));
  room.write(step.actor, 'routine.setDay', 'words', { date, state });
  return date;
};
const write = (type, id, bodyOf) => (room, step) => room.write(step.actor, type, id, bodyOf(step));
const ACTS = {
  tick: mark('done', () => 0),
  skip: mark('skipped', () => 0),
  fillIn: mark('done', ({ days }) => days),
  untick: mark('open', ({ days }) => days),
  away: write('member.setAway', null, ({ today, days }) => ({ awayUntil: addDays(today, days) })),
  back: write('member.setAway', null, () => ({ awayUntil: null })),
  leave: (room, { actor }) => actor !== 'Ann' && room.write(actor, 'room.leave'),
  join(room, { actor, zones }) {
    if (isMember(room.state, actor)) return;
    room.join(actor);
    room.write(actor, 'member.setTimeZone', null, { timeZone: zones[actor] });
  },
  travel(room, { actor, zone, zones }) {
    room.write(actor, 'member.setTimeZone', null, { timeZone: zone });
    zones[actor] = zone;
  },
  reschedule: write('routine.update', 'words', ({ schedule }) => schedule),
  choosePeople: write('routine.update', 'words', ({ days }) => ({
    memberIds: days % 3 ? null : ['Ann'],
  })),
  end: write('routine.update', 'words', ({ today, days }) => ({
    endDate: days % 2 ? null : addDays(today, days - 4),
  })),
  moveRoomEnd: write('room.update', null, ({ today, days }) => ({
    endDate: addDays(today, days % 2 ? 60 : days - 4),
  })),
};

const zone = fc.constantFrom(...ZONES);
const setDays = fc
  .subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 })
  .map((weekdays) => ({ weekdays }));
const timesAWeek = fc.integer({ min: 1, max: 7 }).map((timesPerWeek) => ({ timesPerWeek }));

/** Plays random weeks, and calls check({ room, step, todayOf, marked }) after each step. */
function afterEachStep({ schedule, acts = Object.keys(ACTS) }, makeCheck) {
  const steps = fc.array(
    fc.record({
      act: fc.constantFrom('tick', 'tick', 'tick', 'tick', ...acts),
      actor: fc.constantFrom(...PEOPLE),
      hoursLater: fc.integer({ min: 1, max: 28 }),
      days: fc.nat(7),
      schedule,
      zone,
    }),
    { minLength: 30, maxLength: 70, size: 'max' },
  );
  function play(terms, { ...zones }, played) {
    const room = routineRoom(terms, { zones: { Ann: zones.Ann, Ben: zones.Ben } });
    let time = Date.parse(`${MONDAY}T09:00Z`);
    const todayOf = (name) => calendars.get(zones[name]).format(time);
    const check = makeCheck(terms, todayOf);
    for (const step of played) {
      room.at((time += step.hoursLater * HOUR_MS));
      const before = room.state;
      try {
        const marked = ACTS[step.act](room, { ...step, zones, today: todayOf(step.actor) });
        check({ room, before, step, marked });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
    }
  }
  const zones = fc.record({ Ann: zone, Ben: zone, Cy: zone });
  fc.assert(fc.property(schedule, zones, steps, play), { seed: 20270301, numRuns: 40 });
}

const namesIn = (state) => PEOPLE.filter(byId(state.people).has);
const lineIn = (state, name, today) => routineLine(state, state.routines[0], name, today);
function daysIn(state, name, dates, today) {
  const days = daysOf(state, state.routines[0], name);
  return dates.map((date) => describeDay(days, date, today));
}

test('nothing but a person’s own mark changes a day that is past for them', () => {
  afterEachStep({ schedule: fc.oneof(setDays, timesAWeek) }, (_, todayOf) => (played) => {
    const { room, before, step, marked } = played;
    for (const name of namesIn(before)) {
      const today = todayOf(name);
      const past = datesBefore(today).filter((date) => name !== step.actor || date !== marked);
      const statesIn = (state) => daysIn(state, name, past, today).map((day) => day.state);
      assert.deepEqual(statesIn(room.state), statesIn(before), `${step.act} for ${name}`);
    }
  });
});

test('kept and streak are those of a diary that each person writes as their days go', () => {
  const acts = ['skip', 'fillIn', 'untick', 'away', 'back', 'leave', 'join'];
  afterEachStep({ schedule: setDays, acts }, ({ weekdays }, todayOf) => {
    const diaries = Object.fromEntries(PEOPLE.map((name) => [name, new Map()]));
    const note = (name, from, count, facts) =>
      Array.from({ length: count }, (_, day) => addDays(from, day)).forEach((date) =>
        diaries[name].set(date, { ...diaries[name].get(date), ...facts }),
      );
    ['Ann', 'Ben'].forEach((name) => note(name, todayOf(name), 99, { isIn: true }));

    return ({ room, before, step: { act, actor, days }, marked }) => {
      const today = todayOf(actor);
      const isIn = isMember(room.state, actor);
      if (typeof marked === 'string') note(actor, marked, 1, { act });
      if (act === 'away' || act === 'back' || !isIn) note(actor, today, 99, { isAway: false });
      if (act === 'away') note(actor, today, days + 1, { isAway: true });
      if (isIn !== isMember(before, actor)) note(actor, today, 99, { isIn });

      for (const name of namesIn(room.state)) {
        const expected = { kept: 0, due: 0, streak: 0 };
        for (const date of datesBefore(addDays(todayOf(name), 1))) {
          if (!weekdays.includes(weekOf(date).indexOf(date) + 1)) continue;
          const day = diaries[name].get(date) ?? {};
          const isDone = day.act === 'tick' || day.act === 'fillIn';
          const isAsked = day.isIn && !day.isAway && day.act !== 'skip' && date < todayOf(name);
          if (!isDone && !isAsked) continue;
          expected.due += 1;
          expected.kept += Number(isDone);
          expected.streak = isDone ? expected.streak + 1 : 0;
        }
        const { kept, due, streak } = lineIn(room.state, name, todayOf(name));
        assert.deepEqual({ kept, due, streak }, expected, name);
      }
    };
  });
});

test('n times a week asks its share of each week’s usable days, and its streak is of weeks met', () => {
  const acts = Object.keys(ACTS).filter((act) => act !== 'reschedule');
  afterEachStep({ schedule: timesAWeek, acts }, ({ timesPerWeek }, todayOf) => ({ room }) => {
    for (const name of namesIn(room.state)) {
      const nextMonday = addDays(weekOf(todayOf(name))[0], 14);
      const expected = { kept: 0, due: 0, streak: 0 };
      for (const monday of datesBefore(nextMonday).filter((_, day) => day % 7 === 0)) {
        const days = daysIn(room.state, name, weekOf(monday), nextMonday);
        const count = (state) => days.filter((day) => day.isTheirs && day.state === state).length;
        const asked = Math.round((timesPerWeek * (count('done') + count('free'))) / 7);
        expected.kept += count('done');
        expected.due += Math.max(asked, count('done'));
        if (count('done') < asked) expected.streak = 0;
        else if (count('done') > 0) expected.streak += 1;
      }
      const { kept, due, streak } = lineIn(room.state, name, nextMonday);
      assert.deepEqual({ kept, due, streak }, expected, name);
    }
  });
});

test('a tick never costs anything, and every device shows the same figures', () => {
  afterEachStep({ schedule: fc.oneof(setDays, timesAWeek) }, (_, todayOf) => (played) => {
    const { room, before, step } = played;
    if (step.act === 'tick' || step.act === 'fillIn') {
      const [was, is] = [before, room.state].map((s) => lineIn(s, step.actor, todayOf(step.actor)));
      assert.ok(is.kept >= was.kept && is.streak >= was.streak && is.kept <= is.due);
    }
    if (step.hoursLater % 7 > 0) return;
    const seen = room.progress().routines[0].people;
    // A copy, so that nothing remembered answers in its place.
    room.state = structuredClone(room.state);
    assert.deepEqual(inTimeZone(step.zone, room.progress).routines[0].people, seen);
  });
});

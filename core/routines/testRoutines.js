// For tests: a room with one routine, whose days are numbered from a Monday.
import { addDays } from '../dates.js';
import { testRoom } from '../progress/testRoom.js';
import { daysOf, describeDay } from './days.js';

export const MONDAY = '2027-03-01';
export const WEEKDAYS = { weekdays: [1, 2, 3, 4, 5] };

const dateOf = (day) => addDays(MONDAY, day);

/** Ann and Ben, in UTC unless `zones` says otherwise. Its helpers return the room. */
export function routineRoom(terms, { zones = { Ann: 'UTC', Ben: 'UTC' } } = {}) {
  const createdAt = `${MONDAY}T09:00Z`;
  const members = Object.keys(zones);
  const room = testRoom({ startDate: MONDAY, endDate: dateOf(83), members, createdAt });
  for (const [name, timeZone] of Object.entries(zones)) {
    room.write(name, 'member.setTimeZone', undefined, { timeZone });
  }
  room.write('Ann', 'routine.create', 'words', { title: 'Words', startDate: MONDAY, ...terms });

  return Object.assign(room, {
    on: (day) => room.at(`${dateOf(day)}T12:00Z`),
    mark(name, day, state, fields) {
      room.write(name, 'routine.setDay', 'words', { date: dateOf(day), state, ...fields });
      return room;
    },
    does: (name, ...days) => days.reduce((_, day) => room.on(day).mark(name, day, 'done'), room),
    away(name, day) {
      room.write(name, 'member.setAway', undefined, { awayUntil: dateOf(day) });
      return room;
    },
    kept: (name) => room.progress().routines[0].people.find(({ id }) => id === name),
    figures: (name) => ['kept', 'due', 'streak'].map((field) => room.kept(name)[field]),
    day(name, day) {
      const days = daysOf(room.state, room.state.routines[0], name);
      return describeDay(days, dateOf(day), room.kept(name).today);
    },
    week: (name, monday) =>
      Array.from({ length: 7 }, (_, index) => room.day(name, monday + index).state).join(' '),
  });
}

import { pick } from '../../../../core/lists.js';
import { roomProgress } from '../../../../core/progress/roomProgress.js';
import { STATUS_NAMES } from '../../../../core/progress/standingWords.js';
import {
  flag,
  id,
  integer,
  listOf,
  object,
  oneOf,
  orNull,
} from '../../../platform/http/jsonTypes.js';
import { calendarOf, calendarQuery } from './calendarQuery.js';

const FIGURES = {
  status: oneOf(...Object.keys(STATUS_NAMES)),
  done: integer,
  total: integer,
  overdue: integer,
  behindBy: integer,
  hoursDone: integer,
  hours: integer,
};

const KEPT = { id, kept: integer, due: integer, streak: integer };

const PROGRESS = {
  summary: 'How the room and each person stand, as the app shows it',
  querystring: calendarQuery,
  answer: object({
    ...FIGURES,
    people: listOf(object({ id, left: flag, quiet: flag, ...FIGURES })),
    unassigned: object(FIGURES),
    routines: listOf(object({ id, people: listOf(object(KEPT)) })),
    forecast: orNull(object({ low: integer, likely: integer, high: integer })),
  }),
};

const fieldsOf = (shape) => (line) => pick(line, Object.keys(shape));
const figuresIn = fieldsOf(FIGURES);
const routineView = (routine) => ({ id: routine.id, people: routine.people.map(fieldsOf(KEPT)) });

function personView(line) {
  const { left = false, quiet = false } = line;
  return { id: line.id, left, quiet, ...figuresIn(line) };
}

export default async function progressRoutes(app) {
  app.get('/rooms/:roomId/progress', { schema: PROGRESS }, async ({ params, user, query }) => {
    const state = await app.rooms.read(params.roomId, user.id);
    const progress = roomProgress(state, app.now(), calendarOf(query));
    return {
      ...figuresIn(progress.team),
      people: [...progress.members, ...progress.leavers].map(personView),
      unassigned: figuresIn(progress.unassigned),
      routines: progress.routines.map(routineView),
      forecast: progress.forecast,
    };
  });
}

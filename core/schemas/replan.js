import { RECORDS_PER_ROOM } from '../limits.js';
import { date, id, list, record } from './fields.js';

const holder = id().nullable().defined();
const day = date().nullable().defined();

export const replanSchema = record({
  moves: list(
    record({ id: id().required(), from: holder, to: holder, fromDate: day, toDate: day }),
    RECORDS_PER_ROOM.todos,
  ).required(),
  limits: list(
    record({ categoryId: holder, from: date().required(), to: date().required() }),
    RECORDS_PER_ROOM.categories + 1,
  ),
});
